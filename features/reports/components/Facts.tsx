import type { ReactNode } from 'react';
import { KeyValue } from '@/shared/components/KeyValue';

export type Fact = [label: string, value: string | null | undefined | false];

export function Facts({ facts }: { facts: readonly Fact[] }): ReactNode {
  return facts.map(([label, value], index) => (value ? <KeyValue key={index} label={label} value={value} /> : null));
}
