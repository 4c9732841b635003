import { useKeys } from './useKeys';

const KEYS = { across: ['ArrowLeft', 'ArrowRight'], down: ['ArrowUp', 'ArrowDown'] };

/** Lets a pair of arrow keys step round a set of choices, wherever the focus is. */
export function useArrowKeys<Value>(
  axis: keyof typeof KEYS,
  values: readonly Value[],
  chosen: Value,
  onChange: (value: Value) => void
): void {
  useKeys(({ key }) => {
    const direction = KEYS[axis].indexOf(key);
    const next = values.at((values.indexOf(chosen) + (direction === 0 ? -1 : 1)) % values.length);
    if (direction < 0 || next === undefined) return false;
    onChange(next);
    return true;
  });
}
