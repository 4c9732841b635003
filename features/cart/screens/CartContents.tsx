import type { Sale } from '@pumpside/domain/sale/sale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/shared/components/Button';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { CartLine } from '../components/CartLine';
import { CouponRows } from '../components/CouponRows';
import { QuantityDialog } from '../components/QuantityDialog';
import { useCartEdits } from '../hooks/useCart';

/** The lines and coupons of the sale in the cart, with the ways to change them. */
export function CartContents({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation('cart');
  const edits = useCartEdits();
  const [typingFor, setTypingFor] = useState<string | null>(null);
  const [clearing, setClearing] = useState(false);
  const typedLine = sale.lines.find(({ id }) => id === typingFor);

  return (
    <View>
      {sale.lines.map(line => (
        <CartLine
          key={line.id}
          {...line}
          rule={sale.rules.find(({ id }) => id === line.ruleId)}
          pumped={sale.fueling !== null}
          onChange={edits.change}
          onTypeQuantity={setTypingFor}
        />
      ))}
      <CouponRows sale={sale} onRemove={code => edits.change({ type: 'couponRemoved', code })} />
      {sale.state === 'draft' && <Button variant="text" label={t('clear.action')} onPress={() => setClearing(true)} />}

      {typedLine && (
        <QuantityDialog
          line={typedLine}
          onSet={async quantity => (await edits.change({ type: 'quantityChanged', lineId: typedLine.id, quantity })) && setTypingFor(null)}
          onClose={() => setTypingFor(null)}
        />
      )}
      {clearing && (
        <ConfirmDialog
          destructive
          title={t('clear.title')}
          message={t('clear.message')}
          confirmLabel={t('clear.action')}
          onConfirm={() => edits.clear().then(() => setClearing(false))}
          onCancel={() => setClearing(false)}
        />
      )}
    </View>
  );
}
