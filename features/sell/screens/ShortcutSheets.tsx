import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePumpNos } from '@/features/forecourt/hooks/usePumps';
import { STOP_ALL_KEY } from '@/features/forecourt/screens/StopAllButton';
import { AmountEntry } from '@/shared/components/AmountEntry';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { Sheet } from '@/shared/components/Sheet';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import type { SellFlow } from '../hooks/useSellFlow';
import { SHORTCUT_NAMES, SHORTCUTS } from '../shortcuts';

export function ShortcutHelp({ flow }: { flow: SellFlow }): ReactNode {
  const { t } = useTranslation('sell');
  const rows = [
    ...SHORTCUT_NAMES.map(name => ({ key: SHORTCUTS[name], does: t(`shortcuts.${name}`) })),
    { key: t('shortcuts.withShift', { key: STOP_ALL_KEY }), does: t('shortcuts.stopAll') },
    { key: '← →', does: t('shortcuts.across') },
    { key: '↑ ↓', does: t('shortcuts.down') },
    { key: t('shortcuts.enterKey'), does: t('shortcuts.enter') },
    { key: t('shortcuts.escapeKey'), does: t('shortcuts.escape') },
  ];
  return (
    <Sheet title={t('shortcuts.title')} onClose={flow.close}>
      <Column gap="sm" tabIndex={0}>
        {rows.map(({ key, does }) => (
          <Row key={key}>
            <Text grow>{does}</Text>
            <Badge label={key} />
          </Row>
        ))}
      </Column>
      <Text variant="small" muted>
        {t('shortcuts.scanner')}
      </Text>
    </Sheet>
  );
}

export function PumpNumberDialog({ flow }: { flow: SellFlow }): ReactNode {
  const { t } = useTranslation('sell');
  const [text, setText] = useState('');
  const pumpNo = usePumpNos().find(known => String(known) === text);
  const open = (): unknown => pumpNo && flow.openPump(pumpNo);
  return (
    <Dialog
      title={t('pumpNumber.title')}
      onClose={flow.close}
      footer={<Button grow label={t('pumpNumber.open')} disabledReason={!pumpNo && t('pumpNumber.needed')} onPress={open} />}
    >
      <AmountEntry label={t('pumpNumber.title')} unit="count" value={text} onChange={setText} onSubmit={open} />
    </Dialog>
  );
}
