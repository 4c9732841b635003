import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

/** A heading inside a screen, one level under the top bar's. */
export function Heading(props: TextProps): ReactNode {
  return <Text role="heading" aria-level={2} variant="subtitle" {...props} />;
}
