import { CameraView, useCameraPermissions, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/shared/hooks/useLayout';
import { useStableCallback } from '@/shared/hooks/useStableCallback';
import { radius } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Sightings } from '../Sightings';
import { loadDecoder } from './decoder';

const SETTINGS: BarcodeSettings = { barcodeTypes: ['qr', 'ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'datamatrix'] };

interface Props {
  onCode(code: string): void;
  /** The camera is denied, missing or broken. */
  onUnavailable(): void;
}

/** Asks for the camera, and draws nothing until it is granted. */
export const CameraScanner = memo(function CameraScanner({ onCode, onUnavailable }: Props): ReactNode {
  const { t } = useTranslation('scanner');
  const { height } = useLayout();
  const { colors } = useTheme();
  const [permission] = useCameraPermissions({ request: true });
  const [sightings] = useState(() => new Sightings());
  const [canDecode, setCanDecode] = useState(false);
  const giveUp = useStableCallback(() => onUnavailable());
  // In a browser the camera keeps calling the first function that it was given.
  const read = useStableCallback(({ data }: BarcodeScanningResult) => sightings.isNew(data, performance.now()) && onCode(data));

  const granted = permission?.granted;
  useEffect(() => {
    if (granted) loadDecoder().then(() => setCanDecode(true), giveUp);
    else if (granted === false) giveUp();
  }, [granted, giveUp]);

  if (!granted) return null;
  return (
    <View accessible role="img" aria-label={t('viewfinder')} style={[styles.window, { height: Math.min(360, height * 0.4) }]}>
      <CameraView
        facing="back"
        barcodeScannerSettings={SETTINGS}
        onBarcodeScanned={canDecode ? read : undefined}
        onMountError={giveUp}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.aim, { borderColor: colors.accent }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  window: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.lg, backgroundColor: 'black' },
  aim: { height: '70%', aspectRatio: 1.2, borderWidth: 3, borderRadius: radius.lg },
});
