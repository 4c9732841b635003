import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** While `when` holds, its content takes no touch or focus and a screen reader skips it. */
export function Inert({ when, ...view }: ViewProps & { when: boolean }): ReactNode {
  const blocked = Platform.OS === 'web' ? { inert: when } : ({ pointerEvents: when ? 'none' : 'auto', collapsable: false } as const);
  return <View aria-hidden={when} {...blocked} {...view} />;
}
