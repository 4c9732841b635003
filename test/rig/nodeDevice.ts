import { randomUUID } from 'node:crypto';
import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { WebSocket } from 'ws';
import { manualClock } from '../doubles/manualClock';
import { sqliteDisk } from '../doubles/nodeSqlite';
import { secretsIn } from '../doubles/secretsIn';

/** What outlives a run of the till: its disk, secrets, clock and network. `platform()` is for the next run. */
export function nodeDevice({ clock = manualClock(new Date().toISOString()), disk = sqliteDisk(), online = true } = {}) {
  const secrets = secretsIn({});
  const watchers = new Set<(connected: boolean) => void>();
  const sendOverHttp = axios.getAdapter('http');
  const logAs = (level: string) => (message: string, detail?: unknown) => void device.logged.push({ level, message, detail });
  let connected = online;

  const device = {
    disk,
    clock,
    logged: [] as { level: string; message: string; detail?: unknown }[],
    /** What went to the print dialog and the share sheet. */
    printed: [] as string[],
    shared: [] as object[],
    internet: {
      /** Stands between the till and the server. Throw before `send` to lose a request, and after it to lose a reply. */
      intercept: (_request: InternalAxiosRequestConfig, send: () => Promise<AxiosResponse>): Promise<Partial<AxiosResponse>> => send(),
      /** The pumps stay reachable. */
      set(up: boolean) {
        connected = up;
        for (const watcher of watchers) watcher(up);
      },
    },

    platform: () => ({
      sqlite: disk.open(),
      clock,
      newId: () => randomUUID(),
      secrets,
      http: axios.create({
        async adapter(request) {
          if (!connected) throw new Error('The internet is down');
          return device.internet.intercept(request, () => sendOverHttp(request));
        },
        proxy: false,
      }),
      openSocket: (url: string) => new WebSocket(url),
      network: {
        watch(_serverUrl: string, onChange: (connected: boolean) => void) {
          watchers.add(onChange);
          return () => void watchers.delete(onChange);
        },
      },
      discoveryHosts: async () => ['127.0.0.1'],
      documents: {
        print: async (html: string) => void device.printed.push(html),
        share: async (file: object) => void device.shared.push(file),
      },
      log: { info: logAs('info'), warn: logAs('warn'), error: logAs('error') },
      setLanguage: async () => undefined,
      suggestedServerUrl: null,
    }),
  };
  return device;
}
