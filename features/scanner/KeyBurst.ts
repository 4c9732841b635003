/** A scanner, also over Bluetooth, leaves less than this between keys. A typist may too, but not for a whole code and its Enter. */
export const KEY_GAP_MS = 50;
const SHORTEST_CODE = 4;

/** Tells a keyboard-style scanner from a person by the pace of the keys. Times are in milliseconds. */
export class KeyBurst {
  private text = '';
  private lastAt = -Infinity;

  continuesAt(at: number): boolean {
    return at - this.lastAt <= KEY_GAP_MS;
  }

  add(characters: string, at: number): void {
    this.text = (this.continuesAt(at) ? this.text : '') + characters;
    this.lastAt = at;
  }

  /** Call it on Enter. It gives the scanned code, or null if a person was typing. */
  end(at: number): string | null {
    const code = this.continuesAt(at) && this.text.length >= SHORTEST_CODE ? this.text : null;
    this.lastAt = -Infinity;
    return code;
  }
}
