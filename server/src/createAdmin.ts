import { parseArgs } from 'node:util';
import { newEmployeeIdSchema } from '@pumpside/domain/api/auth';
import { emailSchema, nameSchema } from '@pumpside/domain/fields';
import { z } from 'zod';
import { audit } from './audit/audit';
import { hashPassword } from './auth/passwords';
import { transaction } from './database/connect';
import { runCommand } from './runCommand';
import { employee } from './staff/schema';
import { askForPassword, converse, isTerminal, type Ask } from './terminal';

async function askForAdmin(ask: Ask): Promise<Record<'id' | 'name' | 'email' | 'password', string>> {
  const { values } = parseArgs({ options: { id: { type: 'string' }, name: { type: 'string' }, email: { type: 'string' } } });
  return {
    id: await ask({ label: 'Employee ID', rule: newEmployeeIdSchema, help: 'Use letters, digits, dots and dashes.', given: values.id }),
    name: await ask({ label: 'Name', rule: z.string().trim().pipe(nameSchema), help: 'Use 1 to 120 characters.', given: values.name }),
    email: await ask({
      label: 'E-mail address for password resets (optional)',
      rule: emailSchema.or(z.literal('')),
      help: 'Give one address, or none.',
      given: values.email ?? (isTerminal ? undefined : ''),
    }),
    password: await askForPassword(ask),
  };
}

void runCommand(async ({ db }) => {
  const { id, name, email, password } = await converse(askForAdmin);
  const passwordHash = await hashPassword(password);
  await transaction(db, async tx => {
    const { rowCount } = await tx
      .insert(employee)
      .values({ id, displayName: name, role: 'admin', email: email || null, passwordHash })
      .onConflictDoNothing();
    if (!rowCount) throw new Error(`The employee ID ${id} is taken.`);
    await audit(tx, { stationId: null, actor: { id, name } }, 'admin.created', { id, name });
  });
  process.stdout.write(`Created the administrator ${id}. Sign in on a till or in a browser to set up the station.\n`);
});
