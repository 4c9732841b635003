import { parseDecimal } from '@pumpside/domain/decimal';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayout } from '@/shared/hooks/useLayout';
import { BesideKeypad } from './BesideKeypad';
import { Button } from './Button';
import { Keypad } from './Keypad';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A scanner types a barcode and then Enter, which must not confirm a payment. */
const TOO_MANY_DIGITS = /\d{8}/;
const LONGEST = 12;

interface Props {
  /** What a screen reader calls the figure. */
  label: string;
  /** The text typed so far, with a dot. Read it with `parseCents` or `parseLitres`, or with a schema from `typed.ts`. */
  value: string;
  onChange(text: string): void;
  onSubmit?(): void;
  unit?: 'money' | 'litres' | 'count';
  hint?: string;
  error?: string | null;
  /** Buttons that set the whole figure. The next digit starts a new one. */
  quick?: readonly { label: string; value: string }[];
  /** A button under the keypad, or under the figure when the window is short. */
  action?: ReactNode;
  /** Shown over the figure, and beside the keypad when the window is short. */
  children?: ReactNode;
}

export function AmountEntry({
  label,
  value,
  onChange,
  onSubmit,
  unit = 'money',
  hint,
  error,
  quick = [],
  action,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { short, compact } = useLayout();
  const keyed = useRef<string | null>(null);
  const places = unit === 'count' ? 0 : 2;
  // Dropping an odd key would turn 1,234 or -5 into another amount, so such text is kept, shown as typed, and refused.
  const figure = value === '' ? 0 : TOO_MANY_DIGITS.test(value) ? null : parseDecimal(value, places);
  const problem = error || (figure === null && t('invalid.number', { example: format.typed(20 * 10 ** places, places) }));

  const press = (key: string): void => {
    const before = keyed.current === value ? value : '';
    const next = key === 'Backspace' ? before.slice(0, -1) : (before + key).replace(/^0(?=\d)/, '').replace(/^\./, '0.');
    onChange((keyed.current = next.slice(0, LONGEST)));
  };

  return (
    <BesideKeypad
      action={action}
      keypad={<Keypad decimal={places > 0} onKey={press} onOtherCharacter={press} onSubmit={figure === null ? undefined : onSubmit} />}
    >
      {children}
      <Column gap="none">
        <Text
          role="status"
          aria-label={label}
          accessibilityValue={{ text: value }}
          variant={compact || short ? 'figure' : 'display'}
          align="center"
          muted={value === ''}
          tone={figure === null ? 'danger' : undefined}
          numberOfLines={1}
        >
          {figure === null ? value.replace('.', format.decimalMark) : format[unit](figure)}
        </Text>
        <Text role={problem ? 'alert' : undefined} variant="small" align="center" tone={problem ? 'danger' : 'neutral'}>
          {problem || hint || ' '}
        </Text>
      </Column>
      {quick.length > 0 && (
        <Row>
          {quick.map(choice => (
            <Button key={choice.label} variant="outline" grow label={choice.label} onPress={() => onChange(choice.value)} />
          ))}
        </Row>
      )}
    </BesideKeypad>
  );
}
