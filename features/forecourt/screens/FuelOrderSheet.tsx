import { placeOf } from '@pumpside/domain/catalogue';
import type { PumpTile } from '@pumpside/domain/forecourt/tile';
import { lineValue } from '@pumpside/domain/pricing/lines';
import { fuelLineOf, type Sale } from '@pumpside/domain/sale/sale';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { itemCount } from '@/features/cart/itemCount';
import { useCustomerCard } from '@/features/loyalty/hooks/useCustomerCard';
import { AmountEntry } from '@/shared/components/AmountEntry';
import { BesideKeypad } from '@/shared/components/BesideKeypad';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { useAction } from '@/shared/hooks/useAction';
import { dotted } from '@/shared/locales/phrases';
import { useAppNavigation } from '@/shared/navigation/routes';
import { FillUpNote } from '../components/FillUpNote';
import { FuelChoices } from '../components/FuelChoices';
import { useFuelOrder, type FuelOrderForm } from '../hooks/useFuelOrder';
import { useGrades } from '../hooks/usePumps';
import { useCart } from '@/features/cart/hooks/useCart';

const quickFigures = (...figures: string[]): { label: string; value: string }[] => figures.map(value => ({ label: value, value }));
const QUICK = { amount: quickFigures('10', '20', '50', '100'), volume: quickFigures('10', '20', '30', '40') };

/** The other side of the preset, and whatever else Pay would include or replace. */
function hintFor({ quote: { sale }, mode, draft, grade }: FuelOrderForm, t: TFunction<'forecourt'>): string | undefined {
  const line = sale && fuelLineOf(sale);
  if (!line) return undefined;
  const replaced = draft && fuelLineOf(draft)?.nozzleId;
  return dotted(
    mode === 'amount' ? t('order.aboutLitres', { volume: line.quantity }) : t('order.comesTo', { amount: lineValue(line) }),
    sale.lines.length > 1 && t('order.plusItems', { count: itemCount(sale) - 1 }),
    replaced && replaced !== grade?.id && t('order.replaces', { pump: placeOf(replaced).pumpNo })
  );
}

interface Props {
  tile: PumpTile;
  onPay(sale: Sale): void;
  onClose(): void;
}

/** Starts a sale on a pump. */
export function FuelOrderSheet({ tile: { pumpNo, liftedNozzleNo, obstacle }, onPay, onClose }: Props): ReactNode {
  const { t } = useTranslation('forecourt');
  const navigation = useAppNavigation();
  const grades = useGrades(pumpNo);
  const order = useFuelOrder(grades, liftedNozzleNo);
  const card = useCustomerCard(useCart(({ sale }) => sale?.customerId ?? null)).data;
  const place = useAction(async (then: (sale: Sale) => void) => then(await order.place()));
  const { mode, quote } = order;

  const chargeAccount = (): void => {
    onClose();
    navigation.navigate('AccountDispense', { pumpNo, nozzleId: order.grade?.id });
  };
  const onAccount = card && card.accounts.length > 0 && <Button label={t('order.chargeAccount')} onPress={chargeAccount} />;

  // This till's own authorization makes the pump busy a moment before the sheet closes.
  const blocked = !place.busy && obstacle && t(`obstacle.${obstacle}`);
  const unready = blocked || (!quote.sale && t(mode === 'amount' ? 'order.amountNeeded' : 'order.litresNeeded'));
  const footer =
    mode === 'fill' ? (
      <Button
        grow
        large
        icon="gas-station"
        label={t('order.authorize')}
        disabledReason={blocked}
        busy={place.busy}
        onPress={() => place.run(onClose)}
      />
    ) : (
      <>
        <Button grow large variant="outline" label={t('order.addToCart')} disabledReason={unready} onPress={() => place.run(onClose)} />
        <Button
          grow
          large
          variant="pay"
          label={quote.sale ? t('payAmount', { ns: 'cart', amount: quote.sale.total }) : t('pay', { ns: 'cart' })}
          disabledReason={unready}
          onPress={() => place.run(onPay)}
        />
      </>
    );

  return (
    <Sheet title={t('pump', { pump: pumpNo })} onClose={onClose} action={onAccount} footer={footer}>
      <Notice message={place.error} />
      {mode === 'fill' ? (
        <BesideKeypad keypad={<FillUpNote order={order} onSubmit={() => place.run(onClose)} />}>
          <FuelChoices grades={grades} order={order} />
        </BesideKeypad>
      ) : (
        <AmountEntry
          label={t(`mode.${mode}`)}
          unit={mode === 'amount' ? 'money' : 'litres'}
          value={order.text}
          onChange={text => order.choose({ text })}
          onSubmit={() => unready || place.run(onPay)}
          quick={QUICK[mode]}
          hint={hintFor(order, t)}
          error={quote.problem}
        >
          <FuelChoices grades={grades} order={order} />
        </AmountEntry>
      )}
    </Sheet>
  );
}
