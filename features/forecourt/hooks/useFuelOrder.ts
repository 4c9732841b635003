import { decimalText, parseDecimal } from '@pumpside/domain/decimal';
import { paymentStarted } from '@pumpside/domain/sale/cartEvents';
import type { FuelOrder } from '@pumpside/domain/sale/draft';
import { refuse } from '@pumpside/domain/sale/refuse';
import { fuelLineOf, type PresetMode, type Sale } from '@pumpside/domain/sale/sale';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/shared/hooks/useServices';
import { errorText } from '@/shared/locales/errorText';
import type { PumpGrade } from './usePumps';

export interface FuelChoice {
  nozzleNo: number | undefined;
  mode: PresetMode;
  /** The amount or the litres, as typed. */
  text: string;
  /** A fill-up takes the draft onto the pump with it. */
  withCart: boolean;
}

export interface FuelOrderForm extends FuelChoice {
  grade: PumpGrade | undefined;
  choose(change: Partial<FuelChoice>): void;
  draft: Sale | undefined;
  canTakeCart: boolean;
  /** The cart as it would be with this preset in it, or why it cannot be. */
  quote: { sale?: Sale; problem?: string };
  /** Authorizes a fill-up, or puts a preset in the cart. */
  place(): Promise<Sale>;
}

/** Correcting the amount of a preset must not also put its grade back to the first. */
function presetInCart(draft: Sale | undefined, grades: PumpGrade[]): Partial<FuelChoice> {
  const line = draft && fuelLineOf(draft);
  const grade = grades.find(({ id }) => id === line?.nozzleId);
  if (!grade || !line?.presetMode || !line.presetValue) return {};
  return { nozzleNo: grade.nozzleNo, mode: line.presetMode, text: decimalText(line.presetValue, 2) };
}

/** A lifted nozzle means a driver who wants to fill up with that grade, and who is not the customer at the counter. */
export function useFuelOrder(grades: PumpGrade[], liftedNozzleNo: number | null): FuelOrderForm {
  const { cart, fueling, saleBook } = useServices();
  const draft = useStore(saleBook.store, () => cart.draft);
  const [choice, setChoice] = useState<FuelChoice>({
    nozzleNo: liftedNozzleNo ?? grades.find(({ product }) => product.active)?.nozzleNo,
    mode: liftedNozzleNo === null ? 'amount' : 'fill',
    text: '',
    withCart: liftedNozzleNo === null && draft?.lines.length === 0,
    ...presetInCart(draft, grades),
  });
  const grade = grades.find(({ nozzleNo }) => nozzleNo === choice.nozzleNo);
  const canTakeCart = draft !== undefined && !fuelLineOf(draft) && !paymentStarted(draft);
  const value = parseDecimal(choice.text, 2);
  const preset = choice.mode !== 'fill' && value ? ({ mode: choice.mode, value } as Exclude<FuelOrder, { mode: 'fill' }>) : null;

  function quote(): FuelOrderForm['quote'] {
    try {
      return grade && preset ? { sale: cart.quoteFuel(grade.id, preset) } : {};
    } catch (error) {
      return { problem: errorText(error) };
    }
  }

  return {
    ...choice,
    grade,
    draft,
    canTakeCart,
    quote: quote(),
    choose: change => setChoice(before => ({ ...before, ...change })),
    place() {
      if (!grade) refuse('gradeUnavailable');
      if (choice.mode === 'fill') return fueling.fillUp(grade.id, { withCart: canTakeCart && choice.withCart });
      return cart.addFuel(grade.id, preset ?? refuse('invalidPreset'));
    },
  };
}
