import { flushSync } from 'react-dom';
import { isInTextField } from '@/shared/hooks/useKeys';
import { KEY_GAP_MS, KeyBurst } from '../KeyBurst';

type Listener = (code: string) => unknown;

const ENDINGS = ['Enter', 'Tab'];
/** A scanner presses these on its way to a capital letter or a symbol. */
const MODIFIERS = ['Shift', 'CapsLock', 'AltGraph'];

function swallow(event: KeyboardEvent): void {
  event.preventDefault();
  event.stopImmediatePropagation();
}

/** Gives a function that puts back the text that a field has now. */
function undoFor(field: HTMLInputElement): () => void {
  const { value } = field;
  return () => {
    // React ignores the input event if the value went through the element's own setter, which it watches.
    Reflect.set(Object.getPrototypeOf(field), 'value', value, field);
    field.dispatchEvent(new Event('input', { bubbles: true }));
  };
}

/**
 * Takes a scanner's keys out of a browser page. Only its Enter shows that a burst was a scan, so a text field gets each key at
 * once and is put back afterwards. A key on a keypad or a shortcut cannot be undone, so there it waits for a moment.
 */
export class PageKeys {
  private readonly burst = new KeyBurst();
  private listeners: Listener[] = [];
  private held: KeyboardEvent[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private undoTyping: (() => void) | null = null;
  private scannedAt = -Infinity;

  /** The latest listener gets the scans. */
  listen(listener: Listener): () => void {
    this.listeners.push(listener);
    return () => void (this.listeners = this.listeners.filter(other => other !== listener));
  }

  hear(event: KeyboardEvent): void {
    const { key, timeStamp } = event;
    const listener = this.listeners.at(-1);
    if (!listener || !event.isTrusted || !key || MODIFIERS.includes(key)) return;
    if (key.length === 1 && !(event.repeat || event.ctrlKey || event.metaKey || event.altKey)) return this.hearCharacter(event);

    const code = this.burst.end(timeStamp);
    if (!ENDINGS.includes(key)) return this.letThrough();
    // Some scanners end a code with two keys.
    if (code === null) return timeStamp - this.scannedAt <= KEY_GAP_MS ? swallow(event) : this.letThrough();
    swallow(event);
    this.scannedAt = timeStamp;
    this.held = [];
    this.undoTyping?.();
    listener(code);
  }

  private hearCharacter(event: KeyboardEvent): void {
    const inField = isInTextField(event);
    if (!this.burst.continuesAt(event.timeStamp)) {
      this.letThrough();
      // No code starts with a space, and only the real key presses a button.
      if (event.key === ' ') return;
      this.undoTyping = inField ? undoFor(event.target as HTMLInputElement) : null;
    }
    this.burst.add(event.key, event.timeStamp);
    if (inField) return;
    swallow(event);
    this.held.push(event);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.letThrough(), KEY_GAP_MS);
  }

  private letThrough(): void {
    for (const event of this.held.splice(0)) {
      // As with real keys, each must see the screen as the one before left it.
      flushSync(() => document.activeElement?.dispatchEvent(new KeyboardEvent(event.type, event)));
    }
  }
}
