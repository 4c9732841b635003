import { setupStepSchema, type SetupStep } from '@pumpside/domain/api/station';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FuelGrades } from '@/features/catalogue/screens/FuelGrades';
import { ControllerSection } from '@/features/controller/screens/ControllerSection';
import { NozzlesSection } from '@/features/controller/screens/NozzlesSection';
import { useSession } from '@/features/sign-in/hooks/useSession';
import { StaffSection } from '@/features/staff/screens/StaffSection';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Loaded } from '@/shared/components/Loaded';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useLayout } from '@/shared/hooks/useLayout';
import { leaveEdits } from '@/shared/hooks/useUnsavedChanges';
import type { ScreenProps } from '@/shared/navigation/routes';
import { space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { Checklist } from '../components/Checklist';
import { StepTrack } from '../components/StepTrack';
import { useSetupProgress } from '../hooks/useSetupProgress';
import { StationSection } from './StationSection';

const STEPS = setupStepSchema.options;

/** Each step is the section that Settings has for it. A step that is a single form moves on when it is saved. */
const BODIES: Record<SetupStep, { Body: ComponentType<{ onSaved(): void }>; needsTill?: true }> = {
  station: { Body: StationSection },
  grades: { Body: FuelGrades },
  controller: { Body: ControllerSection, needsTill: true },
  nozzles: { Body: NozzlesSection, needsTill: true },
  staff: { Body: StaffSection },
};

function StepBody({ step, onSaved }: { step: SetupStep; onSaved(): void }): ReactNode {
  const { t } = useTranslation('station');
  const isTill = useSession(({ device }) => device !== null);
  const { Body, needsTill } = BODIES[step];
  if (needsTill && !isTill) return <EmptyState icon="cash-register" title={t('guide.needsTill')} message={t('guide.needsTillHelp')} />;
  return <Body onSaved={onSaved} />;
}

export function SetupGuideScreen({ route, navigation }: ScreenProps<'SetupGuide'>): ReactNode {
  const { t } = useTranslation('station');
  const styles = useStyles();
  const { short } = useLayout();
  const progress = useSetupProgress();
  // Null is the checklist that follows the last step.
  const [step, setStep] = useState<SetupStep | null>(route.params?.step ?? 'station');
  const next = step && (STEPS[STEPS.indexOf(step) + 1] ?? null);
  const open = (wanted: SetupStep | null): void => void (wanted === step || leaveEdits(() => setStep(wanted)));

  return (
    <Screen title={t('guide.title')}>
      <Loaded query={progress}>
        {done => (
          <>
            <View style={styles.head}>
              <Row>
                <StepTrack current={step} done={done} onOpen={open} />
                {step && (
                  <Button
                    variant={done[step] ? 'primary' : 'text'}
                    label={t(done[step] ? 'guide.next' : 'guide.skip')}
                    onPress={() => open(next)}
                    style={styles.next}
                  />
                )}
              </Row>
              {step && !short && (
                <Text variant="small" muted>
                  {t(`step.${step}.help`)}
                </Text>
              )}
            </View>
            {step ? (
              <StepBody step={step} onSaved={() => setStep(next)} />
            ) : (
              <Page footer={<Button grow label={t('guide.finish')} onPress={navigation.goBack} />}>
                <Checklist done={done} onOpen={setStep} />
              </Page>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  head: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  next: { minWidth: 80 },
}));
