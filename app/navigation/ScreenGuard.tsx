import type { ReactNode } from 'react';
import { CrashGuard } from '@/shared/components/CrashGuard';
import { Screen } from '@/shared/components/Screen';

export const inScreen = (content: ReactNode): ReactNode => <Screen>{content}</Screen>;

/** A screen that fails keeps its top bar, and with it the way back and Stop all. */
export function ScreenGuard({ children }: { children: ReactNode }): ReactNode {
  return <CrashGuard frame={inScreen}>{children}</CrashGuard>;
}
