import type { InputOf } from '@pumpside/domain/api/endpoint';
import { saveStation } from '@pumpside/domain/api/station';
import { useServer } from '@/features/management/hooks/useServer';
import { useServices } from '@/shared/hooks/useServices';

export function useSaveStation(): (body: InputOf<typeof saveStation>['body']) => Promise<void> {
  const call = useServer();
  const { session } = useServices();
  return async body => {
    const { name, currency, timeZone, taxRate } = await call(saveStation, { body });
    await session.noteStationChanged({ name, currency, timeZone, taxRate });
  };
}
