import type { LinkRefusal } from '@pumpside/domain/link/commands';

/** A command was turned down and had no effect. Any other error leaves its outcome unknown. */
export class Refused extends Error {
  constructor(
    readonly code: LinkRefusal,
    readonly details: Record<string, string | number> = {}
  ) {
    super(code);
    this.name = 'Refused';
  }
}
