import type { Registry } from './Registry';
import { controller } from './registry/controller';
import { counter } from './registry/counter';
import { device } from './registry/device';
import { loyalty } from './registry/loyalty';
import { management } from './registry/management';
import { office } from './registry/office';
import { selling } from './registry/selling';
import { sync } from './registry/sync';

/** Within a group, Settings lists its sections in this order. */
const REGISTRIES = [counter, selling, controller, loyalty, sync, management, office, device];

/** What all of the registries give for one part. */
export function registered<Part extends keyof Registry>(part: Part): NonNullable<Registry[Part]>[] {
  return REGISTRIES.map(registry => registry[part]).filter((value): value is NonNullable<Registry[Part]> => value !== undefined);
}
