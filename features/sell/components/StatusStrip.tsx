import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/shared/components/Badge';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useFormat } from '@/shared/hooks/useFormat';
import { useNow } from '@/shared/hooks/useNow';
import { dotted } from '@/shared/locales/phrases';
import { size, space, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import type { TillStatus } from '../hooks/useTillStatus';

/** It keeps this room, the gap under it included, whether or not it has news. */
export const STRIP_HEIGHT = size.touch;

function Fact({ icon, tone, children }: { icon: IconName; tone: Tone; children: string }): ReactNode {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={14} tone={tone} />
      <Text
        variant="caption"
        tone={tone === 'success' ? 'neutral' : tone}
        weight={tone === 'danger' ? 'semibold' : 'regular'}
        numberOfLines={1}
        style={styles.words}
      >
        {children}
      </Text>
    </View>
  );
}

interface Props extends TillStatus {
  onReview(): void;
  /** Only where there is a keyboard. */
  onShortcuts?(): void;
}

export function StatusStrip({ link, online, pulledAt, waiting, failed, toReview, onReview, onShortcuts }: Props): ReactNode {
  const { t } = useTranslation('sell');
  const { tones } = useTheme();
  const format = useFormat();
  const now = useNow();
  const age = pulledAt && format.age(pulledAt, now);
  const linkTone = link === 'connected' ? 'success' : link === 'connecting' || link === 'notSetUp' ? 'neutral' : 'danger';
  const alarm = linkTone === 'danger' ? tones.danger : !online && tones.warning;

  return (
    <View testID="status-strip" style={styles.strip}>
      {alarm && <View style={[styles.ground, { backgroundColor: alarm.soft }]} />}
      <View role="status" style={styles.facts}>
        {(online || link !== 'connected') && (
          <Fact icon={link === 'connected' ? 'check-circle' : 'lan-disconnect'} tone={linkTone}>
            {t(`link.${link}`)}
          </Fact>
        )}
        {!online ? (
          <Fact icon="cloud-off-outline" tone="warning">
            {dotted(age ? t('offline', { age }) : t('offlineNoData'), waiting > 0 && t('waiting', { count: waiting }))}
          </Fact>
        ) : failed > 0 ? (
          <Fact icon="alert-circle" tone="danger">
            {t('failed', { count: failed })}
          </Fact>
        ) : (
          <Fact icon={age ? 'check-circle' : 'sync'} tone={age ? 'success' : 'neutral'}>
            {age ? t('synced', { age }) : t('firstSync')}
          </Fact>
        )}
      </View>
      {onShortcuts && (
        <Touchable onPress={onShortcuts} style={styles.button}>
          <Fact icon="keyboard-outline" tone="neutral">
            {t('shortcuts.open')}
          </Fact>
        </Touchable>
      )}
      {toReview > 0 && (
        <Touchable onPress={onReview} style={styles.button}>
          <Badge tone="due" icon="clipboard-alert-outline" label={t('toReview', { count: toReview })} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: STRIP_HEIGHT, flexDirection: 'row', paddingLeft: space.md, paddingRight: space.sm },
  ground: { position: 'absolute', top: 0, left: 0, right: 0, bottom: space.sm },
  facts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', columnGap: space.md, paddingBottom: space.sm },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
  button: { justifyContent: 'center', paddingHorizontal: space.sm, paddingBottom: space.sm },
});
