import { z } from 'zod';
import { uuidSchema } from '../fields';
import { linkRefusalSchema } from './commands';
import { controllerEventSchema, pumpViewSchema } from './controller';

export const HEARTBEAT_MS = 1000;
/** A command is void once the tick that it carries is this old by the bridge's own count. */
export const COMMAND_LIFE_MS = 5000;
export const MAX_TILL_FRAME_BYTES = 256 * 1024;
export const MAX_BRIDGE_FRAME_BYTES = 2 * 1024 * 1024;

const handOver = z.object({ deliveryId: uuidSchema, seq: z.int() });

export const tillMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('beat') }),
  /** The command is read apart, so that a bad one is refused without ending the connection. */
  z.object({ type: z.literal('command'), id: z.int(), tick: z.int(), command: z.unknown() }),
  handOver.extend({ type: z.literal('letGoAnswer'), agreed: z.boolean() }),
  handOver.extend({ type: z.literal('takenNoted') }),
]);
export type TillMessage = z.infer<typeof tillMessageSchema>;

const bridgeMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('beat') }),
  z.object({ type: z.literal('pump'), pump: pumpViewSchema }),
  z.object({ type: z.literal('event'), event: controllerEventSchema }),
  /** Ends the replay. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('done'), id: z.int(), result: z.unknown() }),
  z.object({
    type: z.literal('refused'),
    id: z.int(),
    code: linkRefusalSchema,
    details: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
  handOver.extend({ type: z.literal('letGo') }),
  handOver.extend({ type: z.literal('taken') }),
]);
export type BridgeMessage = z.infer<typeof bridgeMessageSchema>;

export const bridgeFrameSchema = z.object({
  /** Milliseconds by a count of the bridge's that never jumps. A command carries the latest that its till had seen. */
  tick: z.int(),
  messages: z.array(bridgeMessageSchema),
});
export type BridgeFrame = z.infer<typeof bridgeFrameSchema>;
