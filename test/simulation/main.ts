import { parseArgs } from 'node:util';
import { createTemplate } from '../rig/startStation';
import { runSeed } from './runSeed';

const print = (line: string) => process.stdout.write(`${line}\n`);

async function main() {
  const { values } = parseArgs({
    options: { from: { type: 'string', default: '1' }, seeds: { type: 'string', default: '20' }, trace: { type: 'boolean' } },
  });
  const [from, seeds] = [Number(values.from), Number(values.seeds)];
  if (!Number.isInteger(from) || !Number.isInteger(seeds) || seeds < 1) throw new Error('--from and --seeds take whole numbers.');

  const template = await createTemplate();
  const totals = { sales: 0, faults: 0, violations: 0 };
  try {
    for (let seed = from; seed < from + seeds; seed += 1) {
      const { sales, faults, violations } = await runSeed(seed, template.name, values.trace ? print : undefined);
      for (const violation of violations) print(`seed ${seed}, ${violation}`);
      totals.sales += sales;
      totals.faults += faults;
      totals.violations += violations.length;
    }
  } finally {
    await template.drop();
  }
  print(`${seeds} seeds, ${totals.sales} sales, ${totals.faults} faults, ${totals.violations} violations`);
  process.exitCode = totals.violations > 0 ? 1 : 0;
}

void main();
