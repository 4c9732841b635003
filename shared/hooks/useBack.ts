import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useInFront } from './useInFront';
import { useKeys } from './useKeys';
import { useStableCallback } from './useStableCallback';

/** Answers Escape and Android's back button while the component is in front. */
export function useBack(onBack: (() => void) | undefined): void {
  const inFront = useInFront();
  const goBack = (): boolean => {
    onBack?.();
    return onBack !== undefined;
  };
  useKeys(({ key }) => key === 'Escape' && goBack());

  const onButton = useStableCallback(() => inFront() && goBack());
  const wanted = onBack !== undefined;
  useEffect(() => {
    if (Platform.OS !== 'android' || !wanted) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', onButton);
    return () => subscription.remove();
  }, [wanted, onButton]);
}
