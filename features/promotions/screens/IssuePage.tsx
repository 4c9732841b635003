import { exportBatch } from '@pumpside/domain/api/coupons';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Actions } from '@/features/management/components/Actions';
import { useExport } from '@/features/management/hooks/useExport';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { useNow } from '@/shared/hooks/useNow';
import { IssueCard } from '../components/IssueCard';
import { isBatch, type Issue } from '../couponForm';
import { useEndNow } from '../hooks/useCouponEditor';
import { useCouponPrint } from '../hooks/useCouponPrint';
import { BatchPrintDialog } from './BatchPrintDialog';
import { CouponDialog } from './CouponDialog';

export function IssuePage({ issue }: { issue: Issue }): ReactNode {
  const { t } = useTranslation(['promotions', 'common']);
  const now = useNow();
  const [open, setOpen] = useState<'edit' | 'end' | 'print' | null>(null);
  const close = (): void => setOpen(null);
  const print = useCouponPrint(issue);
  const download = useExport(exportBatch, { params: { id: issue.id } });
  const end = useEndNow(issue);

  const batch = isBatch(issue) && issue;
  const ofBatch = !isBatch(issue) && issue.batchId !== null;
  const running = now < issue.terms.validTo;
  return (
    <Page>
      <IssueCard issue={issue} now={now} />
      <Notice tone="info" message={issue.ownedBy ? t('coupon.ownedBy', { station: issue.ownedBy }) : ofBatch && t('single.ofBatch')} />
      <Notice message={print.error ?? download.error} />
      {!issue.ownedBy && (
        <Actions
          buttons={[
            running && {
              label: t('coupon.print'),
              icon: 'printer-outline',
              busy: print.busy,
              onPress: () => (batch ? setOpen('print') : print.run([issue.id])),
            },
            batch && { label: t('batch.export'), icon: 'download', busy: download.busy, onPress: download.run },
            !ofBatch && { label: t('common:edit'), icon: 'pencil-outline', onPress: () => setOpen('edit') },
            !ofBatch && running && { label: t('coupon.end'), variant: 'dangerOutline', onPress: () => setOpen('end') },
          ]}
        />
      )}
      {open === 'edit' && <CouponDialog subject={issue} onSaved={close} onClose={close} />}
      {open === 'print' && batch && <BatchPrintDialog batch={batch} onClose={close} />}
      <ConfirmDialog
        open={open === 'end'}
        destructive
        title={t(batch ? 'batch.endTitle' : 'single.endTitle')}
        message={t('coupon.endHelp')}
        confirmLabel={t('coupon.end')}
        busy={end.busy}
        error={end.error}
        onConfirm={async () => (await end.run()) && close()}
        onCancel={close}
      />
    </Page>
  );
}
