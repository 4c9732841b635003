import { parseArgs } from 'node:util';
import { newEmployeeIdSchema } from '@pumpside/domain/api/auth';
import { actorOf } from '@pumpside/domain/staff';
import { and, eq } from 'drizzle-orm';
import { audit } from './audit/audit';
import { hashPassword } from './auth/passwords';
import { revokeTokens } from './auth/tokens';
import { transaction } from './database/connect';
import { runCommand } from './runCommand';
import { employee } from './staff/schema';
import { askForPassword, converse } from './terminal';

// The way back in for a station whose only administrator has lost their password and cannot be mailed a code.
void runCommand(async ({ db }) => {
  const { values } = parseArgs({ options: { id: { type: 'string' } } });
  const { id, password } = await converse(async ask => ({
    id: await ask({ label: 'Employee ID', rule: newEmployeeIdSchema, help: 'Give the ID that they sign in with.', given: values.id }),
    password: await askForPassword(ask),
  }));
  const passwordHash = await hashPassword(password);
  await transaction(db, async tx => {
    const [admin] = await tx
      .update(employee)
      .set({ passwordHash, mustChangePassword: false })
      .where(and(eq(employee.id, id), eq(employee.role, 'admin'), eq(employee.active, true)))
      .returning();
    if (!admin) throw new Error(`No active administrator has the ID ${id}.`);
    await revokeTokens(tx, id);
    await audit(tx, { stationId: admin.stationId, actor: actorOf(admin) }, 'password.restored', actorOf(admin));
  });
  process.stdout.write(`Changed the password of ${id}, and signed them out everywhere.\n`);
});
