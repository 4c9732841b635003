import { getRule, listRules } from '@pumpside/domain/api/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordBrowser } from '@/features/management/components/RecordBrowser';
import { useOpenRecord } from '@/features/management/hooks/useOpenRecord';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { ruleScope, ruleTitle } from '../wording';
import { RulePage } from './RulePage';

export function RulesSection(): ReactNode {
  const { t } = useTranslation('promotions');
  const list = usePagedList(listRules, { query: {} });
  const { current, record, open, openNew, replace } = useOpenRecord(getRule);
  return (
    <RecordBrowser
      list={list}
      searchLabel={t('rule.search')}
      header={<Button icon="plus" label={t('rule.add')} onPress={openNew} />}
      empty={{ icon: 'sale-outline', title: t('rule.empty'), message: t('rule.emptyHelp') }}
      renderItem={rule => (
        <ListRow
          title={ruleTitle(rule)}
          subtitle={ruleScope(rule)}
          trailing={!rule.active && <Badge label={t('rule.off')} />}
          selected={rule.id === current}
          onPress={() => open(rule.id)}
        />
      )}
      prompt={t('rule.choose')}
      openId={current}
      detail={record && <Loaded query={record}>{rule => <RulePage rule={rule} onCreated={replace} />}</Loaded>}
      onClose={() => open(null)}
    />
  );
}
