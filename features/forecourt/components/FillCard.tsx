import type { TileStatus } from '@pumpside/domain/forecourt/tile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { STATUS_LOOKS, type TileFace } from '../tileFace';

interface Props extends TileFace {
  status: TileStatus;
  /** The grade. */
  name: string | undefined;
  /** What can be done about it. */
  children?: ReactNode;
}

export function FillCard({ status, name, figure, detail, children }: Props): ReactNode {
  const { t } = useTranslation('forecourt');
  const { tone, icon } = STATUS_LOOKS[status];
  return (
    <Card gap="sm" testID="fill">
      <Row>
        <Text variant="strong" grow>
          {name}
        </Text>
        <Badge tone={tone} icon={icon} label={t(`status.${status}`)} />
      </Row>
      <Column gap="none">
        {figure ? <Text variant="figure">{figure}</Text> : null}
        {detail ? <Text muted>{detail}</Text> : null}
      </Column>
      {children}
    </Card>
  );
}
