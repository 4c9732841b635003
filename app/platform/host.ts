import './hermesIntl';
import { getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from 'expo-network';

export { loadDateData as adoptLanguage } from './hermesIntl';

export const pageOrigin: string | null = null;

/** A phone runs one copy of an app, so the till is always free. */
export async function claimTill(): Promise<void> {}

/** The 254 addresses around the phone's own. On mobile data its neighbours are strangers, so there are none. */
export async function discoveryHosts(): Promise<string[]> {
  const [{ type }, address] = await Promise.all([getNetworkStateAsync(), getIpAddressAsync()]);
  if ((type !== NetworkStateType.WIFI && type !== NetworkStateType.ETHERNET) || address === '0.0.0.0') return [];
  return Array.from({ length: 254 }, (_, index) => address.replace(/\d+$/, String(index + 1)));
}
