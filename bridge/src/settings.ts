import { readFileSync } from 'node:fs';
import { readEnvironment, type Environment } from '@pumpside/domain/environment';
import { nameSchema } from '@pumpside/domain/fields';
import { DEFAULT_PORT } from '@pumpside/domain/link/pairing';
import { MIN_KEY_LENGTH, stationKeySchema } from '@pumpside/domain/link/stationKey';
import { z } from 'zod';

const RAW_PRINTING_PORT = '9100';

const required = z.string('is missing');
const port = z.coerce.number<string>('must be a port number').int().min(0).max(65_535);

const fileText = z.string().transform((file, context) => {
  try {
    return readFileSync(file, 'utf8');
  } catch {
    context.addIssue('names a file that cannot be read');
    return z.NEVER;
  }
});

const printerSchema = z.object({
  name: nameSchema,
  host: z.union([z.ipv4(), z.hostname()]),
  port: port.min(1).prefault(RAW_PRINTING_PORT),
});
const printers = z.string().transform((text, context) => {
  const items = text.split(',').map(item => /^(?<name>[^=]+?)\s*=\s*(?<host>[^:]+)(:(?<port>\d+))?$/.exec(item.trim())?.groups);
  const { data } = z.array(printerSchema).safeParse(items);
  if (data && new Set(data.map(({ name }) => name)).size === data.length) return data;
  context.addIssue('must list printers of different names, such as Counter=192.168.1.50:9100,Office=192.168.1.51');
  return z.NEVER;
});

const settingsSchema = z
  .object({
    BRIDGE_KEY: required.refine(
      key => stationKeySchema.safeParse(key).success,
      `must be ${MIN_KEY_LENGTH} to 128 characters with no spaces`
    ),
    /** No default: a journal that moved with the working directory would seem empty, and its deliveries lost. */
    BRIDGE_DATA_DIR: required,
    BRIDGE_HOST: z.string().default('127.0.0.1'),
    BRIDGE_PORT: port.default(DEFAULT_PORT),
    BRIDGE_TLS_CERT: fileText.optional(),
    BRIDGE_TLS_KEY: fileText.optional(),
    BRIDGE_PRINTERS: printers.default([]),
    PTS_URL: required.pipe(z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' })),
    PTS_USER: required,
    PTS_PASSWORD: required,
    PTS_AUTH: z.enum(['digest', 'basic'], 'must be digest or basic').default('digest'),
    PTS_CERT_SHA256: z
      .string()
      .regex(/^([0-9a-f]{2}:?){32}$/i, 'must be a SHA-256 fingerprint in hex')
      .optional(),
    PTS_POLL_MS: z.coerce.number('must be a number').int().min(50).max(2000).default(500),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine(env => !env.BRIDGE_TLS_CERT || env.BRIDGE_TLS_KEY, {
    path: ['BRIDGE_TLS_KEY'],
    error: 'is missing, and BRIDGE_TLS_CERT needs it',
  })
  .refine(env => !env.BRIDGE_TLS_KEY || env.BRIDGE_TLS_CERT, {
    path: ['BRIDGE_TLS_CERT'],
    error: 'is missing, and BRIDGE_TLS_KEY needs it',
  })
  .refine(env => /^https:/i.test(env.PTS_URL) === Boolean(env.PTS_CERT_SHA256), {
    path: ['PTS_CERT_SHA256'],
    error: 'is needed when PTS_URL starts with https://, and only then',
  });
export type Settings = z.infer<typeof settingsSchema>;

export const readSettings = (env: Environment): Settings => readEnvironment(settingsSchema, env);
