import { startTransition, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { StopAllButton } from '@/features/forecourt/screens/StopAllButton';
import { useIdleLock } from '@/features/settings/hooks/useIdleLock';
import { useAwakeDuringShift } from '@/features/shifts/hooks/useAwakeDuringShift';
import { PinScreen } from '@/features/shifts/screens/PinScreen';
import { useLocked, useOperator } from '@/features/sign-in/hooks/useOperator';
import { useSession, useStation } from '@/features/sign-in/hooks/useSession';
import { stageOf } from '@/features/sign-in/stage';
import { DoubleTapShield } from '@/shared/components/DoubleTapShield';
import { IconButton } from '@/shared/components/IconButton';
import { LayerHost } from '@/shared/components/Layer';
import { ToastHost } from '@/shared/components/ToastHost';
import { TopBarContext, type TopBarShared } from '@/shared/components/TopBar';
import { noteTap } from '@/shared/hooks/doubleTap';
import { hideGoodNews } from '@/shared/hooks/toast';
import { useServices } from '@/shared/hooks/useServices';
import { dotted } from '@/shared/locales/phrases';
import { RootNavigator } from './RootNavigator';
import { ScreenGuard } from './ScreenGuard';
import { useBrowserBack } from './useBrowserBack';

function LockButton(): ReactNode {
  const { t } = useTranslation();
  const { operators } = useServices();
  return <IconButton variant="bar" icon="lock-outline" label={t('lock')} onPress={() => operators.lock()} />;
}

function useTopBar({ withOperator }: { withOperator: boolean }): TopBarShared {
  const station = useStation()?.name;
  const till = useSession(({ device }) => device?.name);
  const operator = useOperator()?.displayName;
  return useMemo(
    () => ({
      station,
      whoAndWhere: dotted(till ?? station, withOperator && operator),
      lock: till !== undefined && withOperator && <LockButton />,
      stopAll: till !== undefined && <StopAllButton />,
    }),
    [station, till, operator, withOperator]
  );
}

/** Unlike `onTouchStart`, the responder system also hears a mouse. */
function hearTap(event: GestureResponderEvent): false {
  noteTap(event);
  hideGoodNews();
  return false;
}

/** A deferred value would start its render before that frame, and delay it. */
function useFirstFrameDrawn(): boolean {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return drawn;
}

/** The screens, and over them the lock. It is a cover: everything beneath stays mounted, so unlocking costs one frame. */
export function Shell(): ReactNode {
  const stage = useSession(stageOf);
  const covered = useLocked() && stage === 'till';
  const noteTouch = useIdleLock();
  useAwakeDuringShift();
  useBrowserBack();
  const bar = useTopBar({ withOperator: stage === 'till' || stage === 'office' });
  const coverBar = useTopBar({ withOperator: false });
  // After a restart the PIN pad is drawn first, and the screens beneath while the PIN is being typed.
  const started = useFirstFrameDrawn() || !covered;

  return (
    <View style={styles.fill} onTouchStart={noteTouch} onStartShouldSetResponderCapture={hearTap}>
      <TopBarContext value={bar}>
        <LayerHost covered={covered}>
          <ScreenGuard>{started && <RootNavigator stage={stage} />}</ScreenGuard>
        </LayerHost>
      </TopBarContext>
      {covered && (
        <View style={StyleSheet.absoluteFill}>
          <TopBarContext value={coverBar}>
            <LayerHost>
              <ScreenGuard>
                <PinScreen />
              </ScreenGuard>
            </LayerHost>
          </TopBarContext>
        </View>
      )}
      <ToastHost />
      <DoubleTapShield />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
