import type { Customer } from '@pumpside/domain/catalogue';
import type { Contact } from '@pumpside/domain/loyalty/contact';
import { useState } from 'react';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';

interface CardIssue {
  enroll: Action<[Contact]>;
  replace: Action<[Customer]>;
  /** The customer who has just been given a card. */
  issued: Customer | null;
  print: Action;
  dismiss(): void;
}

export function useCardIssue(): CardIssue {
  const { cards } = useServices();
  const [issued, setIssued] = useState<Customer | null>(null);
  return {
    enroll: useAction(async contact => setIssued((await cards.enroll(contact)).customer)),
    replace: useAction(async customer => setIssued((await cards.replace(customer)).customer)),
    issued,
    print: useAction(() => issued && cards.print(issued)),
    dismiss: () => setIssued(null),
  };
}
