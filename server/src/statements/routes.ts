import { exportStatement, getStatement, mailStatement, printStatement } from '@pumpside/domain/api/accounts';
import { audit } from '../audit/audit';
import { transaction } from '../database/connect';
import { staffOf } from '../http/access';
import type { Routes } from '../http/routes';
import { sendMail } from '../mail/sendMail';
import { serve } from '../management/serve';
import { readFullStatement, readStatement } from './queries';
import { statementFile } from './statementFile';
import { statementPage } from './statementPage';
import { wordingOf } from './wording';

export const statementRoutes: Routes = async (app, { db, settings }) => {
  serve(app, getStatement, ({ params, query }) => readStatement(db, params.id, query));

  serve(app, printStatement, async ({ params, query: { language, ...period }, caller }) => {
    const statement = await readFullStatement(db, staffOf({ caller }), params.id, period);
    return { html: statementPage(statement, wordingOf(statement, language)) };
  });

  serve(app, exportStatement, async ({ params, query: { language, ...period }, caller }) => {
    const statement = await readFullStatement(db, staffOf({ caller }), params.id, period);
    return statementFile(statement, wordingOf(statement, language));
  });

  serve(app, mailStatement, async ({ params, body: { language, email, ...period }, caller, log }) => {
    const manager = staffOf({ caller });
    const statement = await readFullStatement(db, manager, params.id, period);
    const wording = wordingOf(statement, language);
    const { name, text } = statementFile(statement, wording);
    const mail = {
      to: email,
      subject: wording.t('statement.subject', wording.facts),
      text: wording.t('statement.text', wording.facts),
      html: statementPage(statement, wording),
      attachments: [{ filename: name, content: text, contentType: 'text/csv; charset=utf-8' }],
    };
    await sendMail({ settings, log }, mail);
    await transaction(db, tx =>
      audit(tx, manager, 'statement.mailed', statement.holder, { email, firstDay: period.from, lastDay: period.to })
    );
    return { done: true } as const;
  });
};
