import { isUnicode } from '@pumpside/domain/api/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Choices } from '@/shared/components/Choices';
import { Inert } from '@/shared/components/Inert';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Progress } from '@/shared/components/Progress';
import { Column } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { errorText } from '@/shared/locales/errorText';
import { dotted } from '@/shared/locales/phrases';
import { ColumnChoices } from '../components/ColumnChoices';
import { CountTiles } from '../components/CountTiles';
import { EncodingChoice } from '../components/EncodingChoice';
import { FirstRows } from '../components/FirstRows';
import { ProblemList } from '../components/ProblemList';
import { useImport, type Import } from '../hooks/useImport';

export function ImportSection(): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const state = useImport();
  const { kind, setKind, fileName, choose, corrections, correct, run, step, outcome } = state;
  const { data: preview, error, refetch } = state.preview;
  const kinds = (['products', 'customers'] as const).map(value => ({ value, label: t(`kind.${value}`) }));
  return (
    <Page footer={(fileName !== null || step) && <Footer {...state} />}>
      <Inert when={run.busy}>
        <Column>
          {outcome && <Notice tone="success" message={t('done', { name: outcome.fileName })} />}
          {outcome && <CountTiles counts={outcome.counts} />}
          <Card title={fileName ?? undefined}>
            <Choices label={t('kind.label')} options={kinds} value={kind} onChange={setKind} />
            {fileName === null && <Text>{t(`help.${kind}`)}</Text>}
            {fileName === null && (
              <Text variant="small" muted>
                {t('limits')}
              </Text>
            )}
            <Button
              variant={fileName === null ? 'primary' : 'outline'}
              icon="file-upload-outline"
              label={t(fileName === null ? 'choose' : 'chooseOther')}
              onPress={choose.run}
            />
            <Notice message={choose.error} />
            <Notice message={error && errorText(error)} action={{ label: t('common:retry'), onPress: refetch }} />
          </Card>
          {preview && (
            <>
              {preview.undecided.length === 0 && <CountTiles counts={preview.counts} />}
              <ProblemList preview={preview} />
              {(corrections.encoding !== undefined || !isUnicode(preview.encoding)) && (
                <EncodingChoice value={preview.encoding} onChange={encoding => correct({ ...corrections, encoding })} />
              )}
              <FirstRows rows={preview.firstRows} />
              <ColumnChoices kind={kind} preview={preview} corrections={corrections} onCorrect={correct} />
            </>
          )}
        </Column>
      </Inert>
    </Page>
  );
}

function Footer({ kind, preview: { data: preview }, run, step, progress }: Import): ReactNode {
  const { t } = useTranslation('imports');
  const count = preview ? preview.counts.added + preview.counts.changed : 0;
  const obstacle = !preview ? 'unchecked' : preview.undecided.length > 0 ? 'undecided' : count === 0 && 'nothing';
  return (
    <Column grow gap="sm">
      <Notice message={run.error} />
      {step && <Progress label={dotted(t(`progress.${step}`), progress && t('progress.rows', progress))} {...progress} />}
      <Button
        label={count > 0 ? t(`run.${kind}`, { count }) : t('run.label')}
        disabledReason={!step && obstacle && t(`run.${obstacle}`)}
        busy={step !== null}
        onPress={run.run}
      />
    </Column>
  );
}
