import { dequal } from 'dequal';

export interface Merge<Values> {
  values: Values;
  /** The fields that both changed, differently. They keep this editor's value until one is chosen. */
  clashes: (keyof Values)[];
}

/** Joins two people's edits of the same starting point, field by field. */
export function mergeEdits<Values extends object>(start: Values, mine: Values, theirs: Values): Merge<Values> {
  const edited = (Object.keys(theirs) as (keyof Values)[]).filter(name => !dequal(mine[name], start[name]));
  return {
    values: { ...theirs, ...Object.fromEntries(edited.map(name => [name, mine[name]])) },
    clashes: edited.filter(name => !dequal(theirs[name], start[name]) && !dequal(theirs[name], mine[name])),
  };
}
