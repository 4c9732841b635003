import type { AxiosInstance } from 'axios';
import type { SqlConnection } from '@/shared/database/Database';
import type { Language } from '@/shared/locales/languages';
import type { Cancel, Clock } from './Clock';

export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the system's view of the connection, probing no host but `serverUrl`. It is only a hint. */
  watch(serverUrl: string, onChange: (connected: boolean) => void): Cancel;
}

export interface Log {
  info(message: string, detail?: unknown): void;
  warn(message: string, detail?: unknown): void;
  error(message: string, detail?: unknown): void;
}

export interface DocumentOutput {
  /** Opens the system's print dialog on a page of HTML. */
  print(html: string): Promise<void>;
  /** Offers a text file through the share sheet, or as a download in a browser. */
  share(file: { name: string; mimeType: string; text: string }): Promise<void>;
}

/** Everything outside that the till's services touch. An entry point hands it in. */
export interface Platform {
  sqlite: SqlConnection;
  secrets: SecretStore;
  clock: Clock;
  newId(): string;
  http: AxiosInstance;
  openSocket(url: string): WebSocket;
  network: NetworkMonitor;
  /** The addresses on which discovery may look for a bridge. */
  discoveryHosts(): Promise<string[]>;
  documents: DocumentOutput;
  /** Puts texts, numbers and dates into a language. Null follows the device. */
  setLanguage(chosen: Language | null): Promise<void>;
  log: Log;
  /** Fills the server's address on a new till, where the platform knows it. */
  suggestedServerUrl: string | null;
}
