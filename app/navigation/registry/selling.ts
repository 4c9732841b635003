import type { Registry } from '../Registry';

declare module '@/shared/navigation/routes' {
  interface Routes {}
}

export const selling: Registry = {};
