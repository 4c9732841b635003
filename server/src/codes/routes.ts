import { acceptInvitation, requestResetCode, resetPassword, type CodeRedemption } from '@pumpside/domain/api/codes';
import type { Routes } from '../http/routes';
import { requireSmtpUrl } from '../mail/sendMail';
import { serve } from '../management/serve';
import { countAttempt } from '../throttle/attempts';
import { mailCode } from './mailCode';
import { redeemCode } from './redeemCode';
import type { Purpose } from './schema';

const HOUR = 3600;

export const codeRoutes: Routes = async (app, { db, settings }) => {
  const mailing = new Set<Promise<unknown>>();
  app.addHook('onClose', () => Promise.all(mailing));

  serve(app, requestResetCode, async ({ body, ip, log }) => {
    requireSmtpUrl(settings);
    await countAttempt(
      db,
      { key: `reset codes for ${body.employeeId}`, max: 5, seconds: HOUR },
      { key: `reset codes from ${ip}`, max: 50, seconds: HOUR }
    );
    // The reply does not wait, since its delay or its failure would show that the employee exists.
    const work = mailCode({ db, settings, log }, { ...body, purpose: 'reset' })
      .catch(() => log.warn('a reset code was not mailed'))
      .finally(() => mailing.delete(work));
    mailing.add(work);
    return { done: true } as const;
  });

  const redeem =
    (purpose: Purpose) =>
    async ({ body, ip }: { body: CodeRedemption; ip: string }): Promise<{ done: true }> => {
      await countAttempt(db, { key: `mailed codes from ${ip}`, max: 200, seconds: HOUR });
      await redeemCode(db, purpose, body);
      return { done: true } as const;
    };
  serve(app, acceptInvitation, redeem('invitation'));
  serve(app, resetPassword, redeem('reset'));
};
