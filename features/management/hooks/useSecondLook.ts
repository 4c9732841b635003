import { useRef, useState } from 'react';

export interface PriceJump {
  before: number;
  after: number;
}

export interface SecondLook {
  /** Whether a save can go on. If not, the change waits in `jump` for an answer. */
  passes(jump: PriceJump): boolean;
  jump: PriceJump | null;
  answer(right: boolean): void;
}

/** Holds back a large change in what a customer pays, which is often a slip, until it is confirmed. */
export function useSecondLook(): SecondLook {
  const [jump, setJump] = useState<PriceJump | null>(null);
  const confirmed = useRef<number>(undefined);
  return {
    jump,
    passes(wanted) {
      if (confirmed.current !== wanted.after) setJump(wanted);
      return confirmed.current === wanted.after;
    },
    answer(right) {
      if (right) confirmed.current = jump?.after;
      setJump(null);
    },
  };
}
