import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { SimulatedForecourt } from './SimulatedForecourt';

/** Real meters do not go back when the shop's computer restarts, so the simulated ones are kept in a file. */
export function keepPumps(pumps: SimulatedForecourt, file: string): void {
  const kept: object[] = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [];
  pumps.all.forEach((pump, index) => Object.assign(pump, kept[index], { online: true, awaitingArming: [] }));
  pumps.events.on('change', () => {
    writeFileSync(`${file}.next`, JSON.stringify(pumps.all.map(pump => ({ ...pump, history: pump.history.slice(-1) }))));
    renameSync(`${file}.next`, file);
  });
}
