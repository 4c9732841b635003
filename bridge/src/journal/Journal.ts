/** Durable storage for a list of JSON entries. After a kill, each write is either there whole or not at all. */
export interface Journal {
  /** Takes the journal for this bridge alone, and gives its entries, oldest first. */
  open(): Promise<unknown[]>;
  append(entry: unknown): Promise<void>;
  /** Replaces every entry with this one. */
  restart(entry: unknown): Promise<void>;
  close(): Promise<void>;
}
