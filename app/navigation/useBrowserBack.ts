import { useEffect } from 'react';
import { Platform } from 'react-native';

const INSIDE = 'pumpside';

/** A browser skips a history entry that was not added in answer to a touch or a key. */
function enter(): void {
  if (history.state !== INSIDE) history.pushState(INSIDE, '');
}

function stepBack(): void {
  if (history.state === INSIDE) return;
  const escape = new KeyboardEvent('keydown', { key: 'Escape', cancelable: true });
  window.dispatchEvent(escape);
  if (escape.defaultPrevented) history.forward();
}

/** Makes a browser's Back do what Escape does. Otherwise it would leave the till in mid-sale. */
export function useBrowserBack(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('pointerup', enter, options);
    window.addEventListener('keyup', enter, options);
    window.addEventListener('popstate', stepBack, options);
    return () => listening.abort();
  }, []);
}
