import { createContext, useContext } from 'react';

/** `app/services/createTill.ts` declares the members, so that shared code names no feature. */
export interface Services {}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}
