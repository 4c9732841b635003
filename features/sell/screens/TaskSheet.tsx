import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CartPane } from '@/features/cart/screens/CartPane';
import { PumpSheet } from '@/features/forecourt/screens/PumpSheet';
import { ReviewSheet } from '@/features/forecourt/screens/ReviewSheet';
import { PaymentSheet } from '@/features/payment/screens/PaymentSheet';
import { ScanOrType } from '@/features/scanner/components/ScanOrType';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { useAction } from '@/shared/hooks/useAction';
import { useLayout } from '@/shared/hooks/useLayout';
import type { GoodsSearch } from '../hooks/useGoodsSearch';
import type { RingUp } from '../hooks/useRingUp';
import type { SellFlow, Task } from '../hooks/useSellFlow';
import { SearchSheet } from './GoodsSearch';
import { LastReceipt, NextSaleButton } from './LastReceipt';
import { PumpNumberDialog, ShortcutHelp } from './ShortcutSheets';

interface Props {
  task: Task;
  flow: SellFlow;
  ringUp: RingUp;
  search: GoodsSearch;
}

function CameraSheet({ flow, ringUp }: Pick<Props, 'flow' | 'ringUp'>): ReactNode {
  const { t } = useTranslation(['sell', 'common']);
  const take = useAction(ringUp.takeCode);
  return (
    <Sheet title={t('scan.title')} onClose={flow.close}>
      <ScanOrType label={t('scan.code')} submitLabel={t('common:add')} busy={take.busy} onCode={take.run}>
        <Notice message={take.error} />
      </ScanOrType>
    </Sheet>
  );
}

/** A wide window has room for the cart, the search and the receipt without a sheet. */
export function TaskSheet({ task, flow, ringUp, search }: Props): ReactNode {
  const { t } = useTranslation(['sell', 'cart']);
  const { wide } = useLayout();
  switch (task.kind) {
    case 'pump':
      return <PumpSheet key={task.pumpNo} pumpNo={task.pumpNo} onPay={flow.takePayment} onDone={flow.proceed} />;
    case 'payment':
      return <PaymentSheet key={task.saleId} saleId={task.saleId} onOpenPump={flow.openPumpSheet} onDone={flow.proceed} />;
    case 'reviews':
      return <ReviewSheet onDone={flow.proceed} />;
    case 'camera':
      return <CameraSheet flow={flow} ringUp={ringUp} />;
    case 'shortcuts':
      return <ShortcutHelp flow={flow} />;
    case 'pumpNumber':
      return <PumpNumberDialog flow={flow} />;
    case 'search':
      return !wide && <SearchSheet search={search} flow={flow} onPick={ringUp.add} />;
    case 'cart':
      return (
        <Sheet open={!wide} title={t('cart:title')} scroll={false} onClose={flow.close}>
          <CartPane links={flow} />
        </Sheet>
      );
    case 'receipt':
      return (
        <Sheet open={!(wide && task.besidePumps)} title={t('receipt')} onClose={flow.close} footer={<NextSaleButton flow={flow} />}>
          <LastReceipt sale={task.sale} flow={flow} />
        </Sheet>
      );
  }
}
