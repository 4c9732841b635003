import { codeSchema } from '@pumpside/domain/fields';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '@/shared/components/Button';
import { Column, Row } from '@/shared/components/Stack';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useInFront } from '@/shared/hooks/useInFront';
import { useStableCallback } from '@/shared/hooks/useStableCallback';
import { Notice } from '@/shared/components/Notice';
import { space, typeScale } from '@/shared/theme/tokens';
import { CameraScanner } from './CameraScanner';
import { KeyboardScanner } from './KeyboardScanner';

const formSchema = z.object({ code: z.string().trim().pipe(codeSchema) });

interface Props {
  label: string;
  submitLabel: string;
  onCode(code: string): unknown;
  busy?: boolean;
  /** Gives the camera's room to the children. */
  cameraOff?: boolean;
  /** What the last code gave, shown under the field. */
  children?: ReactNode;
}

/** Takes a code from the camera, a keyboard-style scanner or the keys. The field comes first, so that the keyboard never hides it. */
export function ScanOrType({ label, submitLabel, onCode, busy, cameraOff, children }: Props): ReactNode {
  const { t } = useTranslation('scanner');
  const shown = useIsFocused();
  const inFront = useInFront();
  const [hasCamera, setHasCamera] = useState(true);
  const { control, handleSubmit, reset, setFocus } = useZodForm(formSchema, { code: '' });
  // On a touch screen, focusing the field would put a keyboard over the camera.
  useEffect(() => {
    if (!busy && !cameraOff && Platform.OS === 'web' && !matchMedia('(pointer: coarse)').matches) setFocus('code');
  }, [busy, cameraOff, setFocus]);

  const submit = handleSubmit(({ code }) => void onCode(code));

  const scanned = useStableCallback((code: string) => {
    if (!inFront()) return;
    reset();
    onCode(code);
  });
  const typeInstead = useStableCallback(() => {
    setHasCamera(false);
    setFocus('code');
  });

  return (
    <Column>
      <Row align="flex-start">
        <TextField
          grow
          control={control}
          name="code"
          label={label}
          autoCapitalize="characters"
          enterKeyHint="search"
          selectTextOnFocus
          onSubmitEditing={() => submit()}
        />
        <Button label={submitLabel} busy={busy} onPress={submit} style={styles.besideField} />
      </Row>
      {children}
      {shown && !cameraOff && hasCamera && <CameraScanner onCode={scanned} onUnavailable={typeInstead} />}
      {!cameraOff && !hasCamera && <Notice tone="neutral" icon="camera-off-outline" title={t('noCamera')} message={t('noCameraHelp')} />}
      <KeyboardScanner onScan={scanned} />
    </Column>
  );
}

const styles = StyleSheet.create({ besideField: { minWidth: 88, marginTop: typeScale.label.lineHeight + space.xs } });
