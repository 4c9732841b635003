import { dequal } from 'dequal';
import { useState } from 'react';
import { leaveEdits } from '@/shared/hooks/useUnsavedChanges';

export interface Selection<Key> {
  current: Key | null;
  /** Asks first if the open record has unsaved changes. */
  open(key: Key | null): void;
  /** Does not ask: for moving on after a save. */
  replace(key: Key | null): void;
}

export function useSelection<Key = string>(): Selection<Key> {
  const [current, replace] = useState<Key | null>(null);
  return { current, open: key => void (dequal(key, current) || leaveEdits(() => replace(key))), replace };
}
