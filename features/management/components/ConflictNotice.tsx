import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/shared/components/Choices';
import { Labelled } from '@/shared/components/Labelled';
import { Notice } from '@/shared/components/Notice';
import type { Clash } from '../hooks/useEditor';

export interface FieldWords<Values> {
  /** Names the fields when two people have changed them. */
  labels?: Record<keyof Values, string>;
  /** Words for the values that are not text or a switch, such as a choice. */
  show?: { [Name in keyof Values]?: (value: Values[Name]) => string };
}

export function ConflictNotice<Values>({ clashes, labels, show }: FieldWords<Values> & { clashes: Clash[] }): ReactNode {
  const { t } = useTranslation(['management', 'common']);
  const wordsFor = (name: keyof Values, value: unknown): string =>
    show?.[name]?.(value as Values[keyof Values]) ??
    (typeof value === 'boolean' ? t(value ? 'common:yes' : 'common:no') : String(value ?? '') || t('conflict.empty'));
  return (
    <>
      <Notice tone="warning" title={t('conflict.title')} message={t(clashes.length > 0 ? 'conflict.choose' : 'conflict.merged')} />
      {clashes.map(clash => {
        const name = clash.name as keyof Values;
        const label = labels?.[name] ?? t('conflict.field');
        const options = (['theirs', 'mine'] as const).map(side => ({
          value: side,
          label: t(`conflict.${side}`),
          detail: wordsFor(name, clash[side]),
        }));
        return (
          <Labelled key={clash.name} label={label}>
            <Choices label={label} options={options} value={null} onChange={side => clash.keep(clash[side])} />
          </Labelled>
        );
      })}
    </>
  );
}
