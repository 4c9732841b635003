import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/shared/components/Card';
import { Heading } from '@/shared/components/Heading';
import { Icon, type IconName } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { size, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { hostAndPort } from '../address';
import type { Link } from '../hooks/useLink';

const FACES: Record<Link['status'], { tone: Tone; icon: IconName }> = {
  notSetUp: { tone: 'neutral', icon: 'lan' },
  noKey: { tone: 'warning', icon: 'key-alert' },
  connecting: { tone: 'info', icon: 'lan-pending' },
  connected: { tone: 'success', icon: 'lan-check' },
  unreachable: { tone: 'danger', icon: 'lan-disconnect' },
  keyRefused: { tone: 'danger', icon: 'key-alert' },
  notABridge: { tone: 'danger', icon: 'lan-disconnect' },
  otherVersion: { tone: 'danger', icon: 'update' },
};

export function LinkCard({ status, address, pumps, online, retry }: Link): ReactNode {
  const { t } = useTranslation(['controller', 'common']);
  const { tones } = useTheme();
  const connected = status === 'connected';
  const tone = connected && (online === 0 || online < pumps) ? 'warning' : FACES[status].tone;
  const pumpsText = online === 0 ? t('link.noPumps') : t('link.pumps', { online, count: pumps });

  return (
    <Card gap="sm" role="status" testID="link-status">
      <Row gap="md">
        <View style={[styles.disc, { backgroundColor: tones[tone].soft }]}>
          <Icon name={FACES[status].icon} tone={tone} />
        </View>
        <Column grow gap="none">
          <Heading>{t(`link.title.${status}`)}</Heading>
          {address && (
            <Text variant="small" muted>
              {hostAndPort(address)}
            </Text>
          )}
        </Column>
        {tone === 'danger' && <IconButton icon="refresh" label={t('common:retry')} onPress={retry} />}
      </Row>
      <Text variant="small">{connected ? pumpsText : t(`link.help.${status}`)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  disc: { width: size.touch, height: size.touch, borderRadius: size.touch / 2, alignItems: 'center', justifyContent: 'center' },
});
