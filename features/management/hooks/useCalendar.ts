import { dayIn } from '@pumpside/domain/days';
import type { Instant } from '@pumpside/domain/fields';
import { useStation } from '@/features/sign-in/hooks/useSession';
import { useNow } from '@/shared/hooks/useNow';

/** An administrator's dates are the station's, wherever their browser is. */
export function useCalendar(): { now: Instant; today: string; timeZone: string } {
  const timeZone = useStation()?.timeZone ?? 'UTC';
  const now = useNow();
  return { now, today: dayIn(timeZone, now), timeZone };
}
