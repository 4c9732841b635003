import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Whether the server answered the last time that it was asked. */
export const useOnline = (): boolean => useStore(useServices().api.connection, ({ online }) => online);
