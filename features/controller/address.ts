import type { Station } from '@pumpside/domain/catalogue';

export interface BridgeAddress {
  host: string;
  port: number;
  tls: boolean;
}

export function addressOf(station: Station | null): BridgeAddress | null {
  return station?.controllerHost ? { host: station.controllerHost, port: station.controllerPort, tls: station.controllerTls } : null;
}

export const hostAndPort = ({ host, port }: BridgeAddress): string => `${host.includes(':') ? `[${host}]` : host}:${port}`;

export const urlOf = (address: BridgeAddress): string => `${address.tls ? 'wss' : 'ws'}://${hostAndPort(address)}`;
