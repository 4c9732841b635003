import type { GestureResponderEvent } from 'react-native';
import { createStore } from 'zustand/vanilla';

interface Spot {
  left: number;
  top: number;
}

let lastTap: Spot | null = null;
export const shieldStore = createStore<{ spot: Spot | null }>(() => ({ spot: null }));

export function noteTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
  lastTap = { left: pageX, top: pageY };
}

/** Call it when a tap may have put something else under the finger, as Confirm comes where Pay was. */
export function shieldLastTap(): void {
  if (lastTap) shieldStore.setState({ spot: lastTap });
  lastTap = null;
}
