import { paysFor, type Account, type Product } from '@pumpside/domain/catalogue';
import type { PumpTile } from '@pumpside/domain/forecourt/tile';
import type { Sale } from '@pumpside/domain/sale/sale';
import { useWatch, type Control } from 'react-hook-form';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AccountAllowance } from '@/features/sales/services/SpendingGuard';
import { useLocked } from '@/features/sign-in/hooks/useOperator';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useAction } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import { errorText } from '@/shared/locales/errorText';
import { dispenseFormSchema, type DispenseChoices, type DispenseForm } from '../dispenseForm';
import type { DispenseQuote } from '../services/DispenseService';
import { useAllowance } from './useAllowance';

export interface PumpChoice {
  pumpNo: number;
  obstacle: PumpTile['obstacle'] | 'otherGrades';
}

export interface Dispense {
  control: Control<DispenseForm, unknown, DispenseChoices>;
  grades: Product[];
  pumps: PumpChoice[];
  allowance: AccountAllowance | undefined;
  quote: DispenseQuote | null;
  /** Why it cannot be authorized yet. */
  missing: 'vehicle' | 'product' | 'pump' | 'nothingLeft' | NonNullable<PumpChoice['obstacle']> | null;
  authorize(): Promise<unknown>;
  busy: boolean;
  error: string | null;
}

const theOnly = <Item>(items: readonly Item[]): Item | null => (items.length === 1 ? (items[0] ?? null) : null);

/** Whatever has only one answer is chosen already, so that a one-vehicle, one-product account needs just Authorize. */
export function useDispense(account: Account, from: { pumpNo?: number; nozzleId?: string }, onAuthorized: (sale: Sale) => void): Dispense {
  const { dispense, guard, pumpBoard, stationCache } = useServices();
  const station = useStore(stationCache.store);
  const allowed = station.fuels.filter(({ id, active }) => active && paysFor(account, id));
  const nozzles = station.nozzles.filter(({ productId }) => allowed.some(({ id }) => id === productId));
  const grades = [...new Set(nozzles.flatMap(({ productId }) => allowed.filter(({ id }) => id === productId)))];

  const { control, handleSubmit } = useZodForm(dispenseFormSchema, {
    plate: theOnly(account.vehiclePlates),
    productId: theOnly(grades)?.id ?? nozzles.find(({ id }) => id === from.nozzleId)?.productId ?? null,
    pumpNo: from.pumpNo ?? null,
    requested: '',
    odometer: '',
  });
  const [plate, productId, pumpNo, typedLimit] = useWatch({ control, name: ['plate', 'productId', 'pumpNo', 'requested'] });
  const ofGrade = nozzles.filter(nozzle => productId === null || nozzle.productId === productId);

  const pumpNos = useStore(pumpBoard.store, board => board.pumpNos);
  const obstacles = useStore(
    pumpBoard.store,
    useShallow(({ tiles }) => pumpNos.map(no => tiles[no]?.obstacle ?? null))
  );
  const pumps = pumpNos.map((no, index): PumpChoice => ({
    pumpNo: no,
    obstacle: obstacles[index] ?? (ofGrade.some(nozzle => nozzle.pumpNo === no) ? null : 'otherGrades'),
  }));

  const allowance = useAllowance(account.id);
  // A grade costs the same at every pump, so there is a quote before one is chosen.
  const nozzleId = productId === null ? undefined : (ofGrade.find(nozzle => nozzle.pumpNo === pumpNo) ?? ofGrade[0])?.id;
  const requested = dispenseFormSchema.shape.requested.safeParse(typedLimit).data ?? null;
  const quote = !useLocked() && allowance.data && nozzleId ? dispense.preview({ allowance: allowance.data, nozzleId, requested }) : null;

  const { run, busy, error } = useAction(async ({ requested, plate, odometer }: DispenseChoices) => {
    if (!nozzleId || missing) return;
    try {
      onAuthorized(
        await dispense.authorize(
          { allowance: allowance.data ?? (await guard.allowance(account.id)), nozzleId, requested },
          { plate, odometer }
        )
      );
    } catch (refusal) {
      void allowance.refetch();
      throw refusal;
    }
  });

  const missing = ((): Dispense['missing'] => {
    if (quote?.volume === 0) return 'nothingLeft';
    if (account.vehiclePlates.length > 0 && plate === null) return 'vehicle';
    if (!nozzleId) return 'product';
    const pump = pumps.find(choice => choice.pumpNo === pumpNo);
    return pump ? pump.obstacle : 'pump';
  })();

  return {
    control,
    grades,
    pumps,
    allowance: allowance.data,
    quote,
    // The pump is busy with this very sale for a moment before the screen closes.
    missing: busy ? null : missing,
    authorize: handleSubmit(choices => run(choices)),
    busy,
    error: error ?? (allowance.error && errorText(allowance.error)),
  };
}
