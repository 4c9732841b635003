import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = { success: 'check-circle', warning: 'alert', danger: 'alert-circle' };

interface Props {
  /** Without one, nothing is drawn: pass an action's error as it is. */
  message: string | null | undefined | false;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): unknown };
  onDismiss?(): void;
}

export function Notice({ message, title, tone = 'danger', icon, action, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  if (!message) return null;
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={[styles.notice, { backgroundColor: tones[tone].soft }]}>
      <Icon name={icon ?? ICONS[tone] ?? 'information'} size={20} tone={tone} />
      <View style={styles.words}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
      </View>
      {action && <Button variant="text" style={styles.action} {...action} />}
      {onDismiss && <IconButton icon="close" label={t('dismiss')} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', paddingLeft: 12, borderRadius: radius.md },
  words: { flexGrow: 1, flexShrink: 1, padding: space.sm, paddingRight: 12 },
  action: { maxWidth: '45%' },
});
