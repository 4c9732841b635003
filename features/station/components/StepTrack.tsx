import { setupStepSchema, type SetupStep } from '@pumpside/domain/api/station';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useLayout } from '@/shared/hooks/useLayout';
import { size, space } from '@/shared/theme/tokens';
import { makeStyles, useTheme } from '@/shared/theme/useTheme';

interface Props {
  current: SetupStep | null;
  done: Record<SetupStep, boolean>;
  onOpen(step: SetupStep): void;
}

/** The guide's steps, which can be taken in any order. A phone has room for their numbers only. */
export function StepTrack({ current, done, onOpen }: Props): ReactNode {
  const { t } = useTranslation('station');
  const styles = useStyles();
  const { tones } = useTheme();
  const { wide } = useLayout();
  return (
    <View role="tablist" aria-label={t('guide.steps')} style={styles.track}>
      {setupStepSchema.options.map((step, index) => {
        const title = t(`step.${step}.title`);
        const { main, onMain } = tones[done[step] ? 'success' : step === current ? 'info' : 'neutral'];
        return (
          <Touchable
            key={step}
            role="tab"
            aria-selected={step === current}
            aria-label={done[step] ? t('guide.stepDone', { title }) : title}
            onPress={() => onOpen(step)}
            style={[styles.step, step === current && styles.current]}
          >
            <View style={[styles.disc, { backgroundColor: main }]}>
              {done[step] ? (
                <Icon name="check" size={18} color={onMain} />
              ) : (
                <Text variant="label" color={onMain}>
                  {index + 1}
                </Text>
              )}
            </View>
            {wide && <Text variant="label">{title}</Text>}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flex: 1, flexDirection: 'row' },
  step: {
    flexGrow: 1,
    minHeight: size.touchLarge,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderBottomWidth: 3,
    borderColor: colors.divider,
  },
  current: { borderColor: colors.primary },
  disc: { minWidth: 28, minHeight: 28, borderRadius: 28, alignItems: 'center', justifyContent: 'center' },
}));
