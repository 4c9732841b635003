import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading } from '@/shared/components/Heading';
import { Text } from '@/shared/components/Text';
import { PinPad } from './PinPad';

interface Props {
  onChosen(pin: string): unknown;
  busy: boolean;
  error: string | null;
}

/** Asks for a PIN twice. */
export function NewPinPad({ onChosen, busy, error }: Props): ReactNode {
  const { t } = useTranslation('sign-in');
  const [first, setFirst] = useState<string | null>(null);
  const [differed, setDiffered] = useState(false);

  const take = (pin: string): void => {
    setFirst(first === null ? pin : null);
    setDiffered(first !== null && pin !== first);
    if (pin === first) onChosen(pin);
  };

  return (
    <PinPad
      onPin={take}
      disabled={busy}
      hint={busy ? t('pin.saving') : undefined}
      error={differed ? t('invalid.pinsDiffer') : first === null ? error : null}
    >
      <Heading variant="title" align="center">
        {t(first === null && !busy ? 'pin.choose' : 'pin.repeat')}
      </Heading>
      <Text variant="small" muted align="center">
        {t('pin.chooseWhy')}
      </Text>
    </PinPad>
  );
}
