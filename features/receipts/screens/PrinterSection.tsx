import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Choices } from '@/shared/components/Choices';
import { Heading } from '@/shared/components/Heading';
import { Labelled } from '@/shared/components/Labelled';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Column } from '@/shared/components/Stack';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/hooks/toast';
import { ReceiptPaper } from '../components/ReceiptPaper';
import { usePrinterSettings } from '../hooks/usePrinting';
import { PrintFailureNotice } from './PrintFailureNotice';

const PAPER_WIDTHS = [58, 80] as const;

export function PrinterSection(): ReactNode {
  const { t } = useTranslation(['receipts', 'common']);
  const { setup, printerNames, testPage, change, test } = usePrinterSettings();
  // The chosen printer stays on the list while the bridge cannot be asked.
  const names = [...new Set([null, ...(printerNames.data ?? []), setup.printer])];
  const printTestPage = async (): Promise<void> => {
    if ((await test.run()) && setup.printer !== null) showToast(t('settings.testSent'));
  };

  return (
    <Page>
      <PrintFailureNotice />
      <Card title={t('settings.printer')}>
        <Choices
          label={t('settings.printer')}
          layout="wrap"
          options={names.map(name => ({
            value: name,
            label: name ?? t('settings.dialog'),
            icon: name ? 'printer-pos' : 'printer-outline',
          }))}
          value={setup.printer}
          onChange={printer => change.run({ printer })}
        />
        <Notice tone="info" message={printerNames.data?.length === 0 && t('settings.noPrinters')} />
        <Notice
          tone="warning"
          message={printerNames.isError && t('settings.notListed')}
          action={{ label: t('common:retry'), onPress: printerNames.refetch }}
        />
        {setup.printer === null ? (
          <Text variant="small" muted>
            {t('settings.dialogHint')}
          </Text>
        ) : (
          <>
            <Labelled label={t('settings.paper')}>
              <Choices
                label={t('settings.paper')}
                options={PAPER_WIDTHS.map(width => ({ value: width, label: t('settings.millimetres', { width }) }))}
                value={setup.paperWidth}
                onChange={paperWidth => change.run({ paperWidth })}
              />
            </Labelled>
            {(['printsEveryReceipt', 'opensDrawer'] as const).map(option => (
              <SwitchRow
                key={option}
                label={t(`settings.${option}`)}
                hint={t(`settings.${option}Hint`)}
                value={setup[option]}
                onChange={on => change.run({ [option]: on })}
              />
            ))}
          </>
        )}
        <Notice message={change.error ?? test.error} />
        <Button variant="outline" icon="printer-check" label={t('settings.test')} busy={test.busy} onPress={printTestPage} />
      </Card>
      <Column gap="xs">
        <Heading>{t('settings.preview')}</Heading>
        <Text variant="small" muted>
          {t('settings.previewHint')}
        </Text>
      </Column>
      {testPage && <ReceiptPaper receipt={testPage} />}
    </Page>
  );
}
