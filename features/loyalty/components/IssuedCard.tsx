import { groupedCode } from '@pumpside/domain/loyalty/cards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QrCode } from '@/features/scanner/components/QrCode';
import { Column } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';

export function IssuedCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('loyalty');
  return (
    <Column gap="sm" align="center">
      <QrCode value={code} label={t('issued.qr')} size={174} />
      <Text variant="title" align="center" selectable testID="card-code">
        {groupedCode(code)}
      </Text>
      <Text variant="small" muted align="center">
        {t('issued.help')}
      </Text>
    </Column>
  );
}
