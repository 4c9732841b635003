import type { CsvFile, Endpoint, InputOf } from '@pumpside/domain/api/endpoint';
import type { z } from 'zod';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';

/** Fetches a CSV file and offers it through the share sheet, or as a download. */
export function useExport<Route extends Endpoint & { reply: z.ZodType<CsvFile> }>(route: Route, input: InputOf<Route>): Action {
  const { management, documents } = useServices();
  return useAction(async () => documents.share({ ...((await management.call(route, input)) as CsvFile), mimeType: 'text/csv' }));
}
