import { PERIODS, periodSchema, type Period, type PeriodName } from '@pumpside/domain/period';
import { useState } from 'react';
import { useCalendar } from './useCalendar';

export interface PeriodChoice {
  /** Always a sound one: the last that was, while dates are being typed. */
  period: Period;
  name: PeriodName | 'custom';
  choose(name: PeriodName | 'custom'): void;
  typed: Period;
  type(dates: Period): void;
}

export function usePeriod(initial: PeriodName): PeriodChoice {
  const { today } = useCalendar();
  const [name, setName] = useState<PeriodChoice['name']>(initial);
  const [custom, setCustom] = useState(PERIODS[initial](today));
  const [typed, setTyped] = useState(custom);
  const period = name === 'custom' ? custom : PERIODS[name](today);
  const type = (dates: Period): void => {
    setTyped(dates);
    if (periodSchema.safeParse(dates).success) setCustom(dates);
  };
  return {
    period,
    name,
    choose(chosen) {
      type(period);
      setName(chosen);
    },
    typed,
    type,
  };
}
