import type { CustomerCard } from '@pumpside/domain/api/loyalty';
import { useRef, useState } from 'react';
import { useServices } from '@/shared/hooks/useServices';
import { errorText } from '@/shared/locales/errorText';

interface Answer {
  /** Null if nobody has the code. The last card stays during the next lookup, or the camera would start in between. */
  card?: CustomerCard | null;
  error?: string;
  busy?: boolean;
}

/** Only the latest code counts, so a slow lookup never replaces a later customer. */
export function useIdentify(): Answer & { find(code: string): Promise<void>; reset(): void } {
  const { lookups } = useServices();
  const [answer, setAnswer] = useState<Answer>({});
  const latest = useRef(0);

  async function find(code: string): Promise<void> {
    const turn = ++latest.current;
    setAnswer(({ card }) => ({ card: card ?? undefined, busy: true }));
    const found = await lookups.customer(code).then(
      card => ({ card }),
      (error: unknown) => ({ error: errorText(error) })
    );
    if (turn === latest.current) setAnswer(found);
  }

  return { ...answer, find, reset: () => setAnswer({}) };
}
