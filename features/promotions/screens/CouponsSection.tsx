import { getBatch, getCoupon, listBatches, listCoupons } from '@pumpside/domain/api/coupons';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordBrowser } from '@/features/management/components/RecordBrowser';
import { useOpenRecord } from '@/features/management/hooks/useOpenRecord';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { Button } from '@/shared/components/Button';
import { Choices } from '@/shared/components/Choices';
import { ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { useNow } from '@/shared/hooks/useNow';
import { IssueBadge } from '../components/IssueBadge';
import { isBatch, type Issue, type IssueKind } from '../couponForm';
import { offerTitle } from '../wording';
import { CouponDialog } from './CouponDialog';
import { IssuePage } from './IssuePage';

export function CouponsSection(): ReactNode {
  const { t } = useTranslation('promotions');
  const now = useNow();
  const [kind, setKind] = useState<IssueKind>('single');
  const [adding, setAdding] = useState(false);
  const listing = kind === 'single' ? listCoupons : listBatches;
  const list = usePagedList<typeof listing, Issue>(listing, { query: {} });
  const { current, record, replace: open } = useOpenRecord(kind === 'single' ? getCoupon : getBatch);
  const kinds = (['single', 'batch'] as const).map(value => ({ value, label: t(`${value}.title`) }));
  const show = (shown: IssueKind, id: string | null): void => {
    setKind(shown);
    setAdding(false);
    open(id);
  };
  return (
    <>
      <RecordBrowser
        list={list}
        searchLabel={t(`${kind}.search`)}
        header={
          <>
            <Choices label={t('coupon.title')} options={kinds} value={kind} onChange={chosen => show(chosen, null)} />
            <Button icon="plus" label={t(`${kind}.add`)} onPress={() => setAdding(true)} />
          </>
        }
        empty={{ icon: 'ticket-percent-outline', title: t(`${kind}.empty`), message: t(`${kind}.emptyHelp`) }}
        renderItem={issue => (
          <ListRow
            title={isBatch(issue) ? issue.name : issue.id}
            subtitle={offerTitle(issue)}
            trailing={<IssueBadge issue={issue} now={now} />}
            selected={issue.id === current}
            onPress={() => show(isBatch(issue) ? 'batch' : 'single', issue.id)}
          />
        )}
        prompt={t(`${kind}.choose`)}
        openId={current}
        detail={record && <Loaded query={record}>{issue => issue && <IssuePage issue={issue} />}</Loaded>}
        onClose={() => open(null)}
      />
      {adding && <CouponDialog subject={kind} onSaved={id => show(kind, id)} onClose={() => setAdding(false)} />}
    </>
  );
}
