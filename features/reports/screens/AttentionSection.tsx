import { listAttention, type AttentionItem } from '@pumpside/domain/api/attention';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordBrowser } from '@/features/management/components/RecordBrowser';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { useSelection } from '@/features/management/hooks/useSelection';
import { Choices } from '@/shared/components/Choices';
import { AttentionRow } from '../components/AttentionRow';
import { AttentionDetail } from './AttentionDetail';

const STATES = ['open', 'closed'] as const;

export function AttentionSection(): ReactNode {
  const { t } = useTranslation('attention');
  const [state, setState] = useState<(typeof STATES)[number]>('open');
  const { current: opened, open, replace } = useSelection<AttentionItem>();
  const states = STATES.map(value => ({ value, label: t(`${value}.label`) }));
  return (
    <RecordBrowser
      list={usePagedList(listAttention, { query: { state } })}
      searchLabel={t('search')}
      header={<Choices label={t('show')} options={states} value={state} onChange={setState} />}
      empty={{ icon: 'check-circle-outline', tone: 'success', title: t(`${state}.empty`), message: t(`${state}.emptyHelp`) }}
      renderItem={item => <AttentionRow item={item} selected={item.id === opened?.id} onPress={() => open(item)} />}
      openId={opened?.id}
      detail={opened && <AttentionDetail item={opened} onClosed={() => replace(null)} />}
      prompt={t('prompt')}
      onClose={() => open(null)}
    />
  );
}
