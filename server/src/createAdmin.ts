import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { parseArgs } from 'node:util';
import { newEmployeeIdSchema, passwordSchema } from '@pumpside/domain/api/auth';
import { nameSchema } from '@pumpside/domain/fields';
import { z } from 'zod';
import { audit } from './audit/audit';
import { hashPassword } from './auth/passwords';
import { transaction } from './database/connect';
import { runCommand } from './runCommand';
import { employee } from './staff/schema';

const adminSchema = z.object({
  id: newEmployeeIdSchema,
  name: z.string().trim().pipe(nameSchema),
  email: z.email().toLowerCase().optional(),
  password: passwordSchema,
});

/** The password is never an argument, where other users of the machine and the shell's history would see it. */
async function askForAdmin(): Promise<z.infer<typeof adminSchema>> {
  const { values } = parseArgs({ options: { id: { type: 'string' }, name: { type: 'string' }, email: { type: 'string' } } });
  const terminal = process.stdin.isTTY === true;
  let hidden = false;
  const output = new Writable({
    write: (chunk, _encoding, done) => (hidden || !terminal ? done() : (process.stdout.write(chunk), done())),
  });
  const prompt = createInterface({ input: process.stdin, output, terminal, historySize: 0 });
  const lines = prompt[Symbol.asyncIterator]();

  async function ask(question: string, secret: boolean = false): Promise<string> {
    prompt.setPrompt(`${question}: `);
    if (terminal) prompt.prompt();
    hidden = secret;
    const { done, value } = await lines.next();
    hidden = false;
    if (secret) output.write('\n');
    if (done) throw new Error(`${question} is missing. Give --id and --name as options, and the password on standard input.`);
    return value;
  }

  try {
    const id = values.id ?? (await ask('Employee ID'));
    const name = values.name ?? (await ask('Name'));
    const email = values.email ?? ((terminal && (await ask('E-mail address for password resets (optional)'))) || undefined);
    const admin = adminSchema.safeParse({ id, name, email, password: await ask('Password', true) });
    if (!admin.success) throw new Error(admin.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
    if (terminal && (await ask('Password again', true)) !== admin.data.password) throw new Error('The passwords differ.');
    return admin.data;
  } finally {
    prompt.close();
  }
}

void runCommand(async ({ db }) => {
  const { id, name, email, password } = await askForAdmin();
  const passwordHash = await hashPassword(password);
  await transaction(db, async tx => {
    const { rowCount } = await tx
      .insert(employee)
      .values({ id, displayName: name, role: 'admin', email, passwordHash })
      .onConflictDoNothing();
    if (!rowCount) throw new Error(`The employee ID ${id} is taken.`);
    await audit(tx, { stationId: null, actor: { id, name } }, 'admin.created', { id, name });
  });
  process.stdout.write(`Created the administrator ${id}. Sign in on a till or in a browser to set up the station.\n`);
});
