import { mailStatement } from '@pumpside/domain/api/accounts';
import { emailSchema } from '@pumpside/domain/fields';
import type { Period } from '@pumpside/domain/period';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Actions } from '@/features/management/components/Actions';
import { EditorDialog } from '@/features/management/components/EditorFrame';
import { PeriodPicker } from '@/features/management/components/PeriodPicker';
import { useEditor } from '@/features/management/hooks/useEditor';
import { usePeriod } from '@/features/management/hooks/usePeriod';
import { useServer } from '@/features/management/hooks/useServer';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Sheet } from '@/shared/components/Sheet';
import { Column } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/forms/TextField';
import { useFormat } from '@/shared/hooks/useFormat';
import { size } from '@/shared/theme/tokens';
import { StatementFigures } from '../components/StatementFigures';
import { useStatement } from '../hooks/useStatement';

interface Props {
  accountId: string;
  email: string | null;
  onClose(): void;
}

export function StatementSheet({ accountId, email, onClose }: Props): ReactNode {
  const { t } = useTranslation('customers');
  const format = useFormat();
  const choice = usePeriod('thisMonth');
  const { period } = choice;
  const { statement, print, download } = useStatement(accountId, period);
  const [mailing, setMailing] = useState(false);
  const footer = (
    <Column grow gap="sm">
      <Notice message={print.error ?? download.error} />
      <Actions
        buttons={[
          { label: t('statement.print'), busy: print.busy, onPress: print.run },
          { label: t('statement.export'), busy: download.busy, onPress: download.run },
          { label: t('statement.mail'), onPress: () => setMailing(true) },
        ]}
      />
    </Column>
  );
  return (
    <Sheet title={t('statement.title')} width={size.form} scroll={false} onClose={onClose} footer={footer}>
      <Page>
        <PeriodPicker choice={choice} offered={['thisMonth', 'lastMonth']} />
        <Text muted>{t('statement.period', { from: format.day(period.from), to: format.day(period.to) })}</Text>
        <Loaded query={statement}>{figures => <StatementFigures statement={figures} />}</Loaded>
      </Page>
      {mailing && <MailDialog accountId={accountId} email={email} period={period} onClose={() => setMailing(false)} />}
    </Sheet>
  );
}

const mailFormSchema = z.object({ email: emailSchema });

function MailDialog({ accountId, email, period, onClose }: Props & { period: Period }): ReactNode {
  const { t, i18n } = useTranslation('customers');
  const call = useServer();
  const editor = useEditor({
    schema: mailFormSchema,
    values: { email: email ?? '' },
    save: to => call(mailStatement, { params: { id: accountId }, body: { ...period, ...to, language: i18n.language } }).then(onClose),
    done: t('statement.sent'),
  });
  return (
    <EditorDialog editor={editor} title={t('statement.mailTitle')} saveLabel={t('statement.send')} onClose={onClose}>
      <TextField
        control={editor.control}
        name="email"
        label={t('field.email')}
        inputMode="email"
        autoCapitalize="none"
        onSubmitEditing={editor.submit}
      />
    </EditorDialog>
  );
}
