import type { ReactNode } from 'react';
import { Column } from './Stack';
import { Text } from './Text';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

/** A control with its label above and its error or hint below. */
export function Labelled({ label, hint, error, grow, children }: LabelledProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs" grow={grow}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" muted>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
