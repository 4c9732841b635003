import type { Endpoint, InputOf, ReplyOf } from '@pumpside/domain/api/endpoint';
import { useSelection, type Selection } from './useSelection';
import { useServerData } from './useServer';

/** No record has this id. */
const NEW = '';

export interface OpenRecord<Item> extends Selection<string> {
  openNew(): void;
  /** For `Loaded`, or null while nothing is open. A new record's data is null. */
  record: { data: Item | null | undefined; error: unknown; refetch(): unknown } | null;
}

/** A selection that reads its record by id, so that it stays open when a search or an edit takes it off the list. */
export function useOpenRecord<Route extends Endpoint & { path: `${string}/:id` }>(route: Route): OpenRecord<ReplyOf<Route>> {
  const selection = useSelection();
  const id = selection.current;
  const { data, error, refetch } = useServerData(route, id ? ({ params: { id } } as object as InputOf<Route>) : null);
  return {
    ...selection,
    openNew: () => selection.open(NEW),
    record: id === null ? null : { data: id === NEW ? null : data, error, refetch },
  };
}
