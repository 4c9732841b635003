import { parseDecimal } from '@pumpside/domain/decimal';
import { useRef, type ReactNode } from 'react';
import { useFormat } from '@/shared/hooks/useFormat';
import { BesideKeypad } from './BesideKeypad';
import { Button } from './Button';
import { Keypad, type KeypadKey } from './Keypad';
import { Column, Row } from './Stack';
import { Text } from './Text';

const TYPEABLE = /^\d{0,7}(\.\d{0,2})?$/;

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
  /** Shown over the figure, and beside the keypad when the window is short. */
  children?: ReactNode;
}

export function AmountEntry({ label, value, onChange, onSubmit, unit = 'money', hint, error, quick, children }: Props): ReactNode {
  const format = useFormat();
  const keyed = useRef<string | null>(null);
  const overflowed = useRef(false);
  const decimal = unit !== 'count';

  const press = (key: KeypadKey): void => {
    const before = keyed.current === value ? value : '';
    const next = key === 'Backspace' ? before.slice(0, -1) : (before + key).replace(/^0(?=\d)/, '').replace(/^\./, '0.');
    overflowed.current = !TYPEABLE.test(next);
    if (!overflowed.current) onChange((keyed.current = next));
  };
  // A scanner types more digits than any amount has, and then Enter. That must not confirm a payment.
  const submit = (): void => {
    if (overflowed.current) onChange('');
    else onSubmit?.();
    overflowed.current = false;
  };

  return (
    <BesideKeypad keypad={<Keypad decimal={decimal} onKey={press} onSubmit={submit} />}>
      {children}
      <Column gap="none">
        <Text
          role="status"
          aria-label={label}
          accessibilityValue={{ text: value }}
          variant="display"
          align="center"
          muted={value === ''}
          numberOfLines={1}
        >
          {format[unit](parseDecimal(value, decimal ? 2 : 0) ?? 0)}
        </Text>
        <Text role={error ? 'alert' : undefined} variant="small" align="center" tone={error ? 'danger' : 'neutral'}>
          {error || hint || ' '}
        </Text>
      </Column>
      {quick && (
        <Row>
          {quick.map(choice => (
            <Button key={choice.label} variant="outline" grow label={choice.label} onPress={() => onChange(choice.value)} />
          ))}
        </Row>
      )}
    </BesideKeypad>
  );
}
