import { exportAudit, listAudit, type AuditEntry } from '@pumpside/domain/api/audit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordBrowser } from '@/features/management/components/RecordBrowser';
import { useExport } from '@/features/management/hooks/useExport';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { usePeriod } from '@/features/management/hooks/usePeriod';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Page } from '@/shared/components/Page';
import { useFormat } from '@/shared/hooks/useFormat';
import { auditFacts, auditTitle } from '../auditWords';
import { Facts } from '../components/Facts';
import { PeriodBar } from '../components/PeriodBar';

export function AuditSection(): ReactNode {
  const { t } = useTranslation('audit');
  const format = useFormat();
  const choice = usePeriod('last30Days');
  const query = choice.period;
  const [opened, open] = useState<AuditEntry | null>(null);
  const detail = opened && (
    <Page>
      <Card title={auditTitle(opened)} gap="sm">
        <Facts facts={[[t('who'), opened.actorName], [t('when'), format.dateTime(opened.at)], ...auditFacts(opened, format)]} />
      </Card>
    </Page>
  );
  return (
    <RecordBrowser
      list={usePagedList(listAudit, { query })}
      searchLabel={t('search')}
      header={<PeriodBar choice={choice} offered={['last7Days', 'last30Days']} exporting={useExport(exportAudit, { query })} />}
      empty={{ icon: 'history', title: t('empty'), message: t('emptyHelp') }}
      renderItem={entry => (
        <ListRow
          title={auditTitle(entry)}
          subtitle={`${entry.actorName} · ${format.dateTime(entry.at)}`}
          selected={entry.id === opened?.id}
          onPress={() => open(entry)}
        />
      )}
      openId={opened?.id}
      detail={detail}
      prompt={t('prompt')}
      onClose={() => open(null)}
    />
  );
}
