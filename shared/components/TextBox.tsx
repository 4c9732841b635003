import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { size, space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { IconButton } from './IconButton';
import { Labelled, type LabelledProps } from './Labelled';
import { Text } from './Text';

export interface TextBoxProps
  extends LabelledProps, Omit<TextInputProps, 'style' | 'selectionColor' | 'cursorColor' | 'placeholderTextColor'> {
  /** A short unit shown at the end, such as L. */
  suffix?: string;
  /** Hides the text, with a button to show it. */
  secret?: boolean;
  ref?: Ref<NativeTextInput>;
}

/** A labelled text input outside a form. In a form, use `TextField`. */
export function TextBox({ label, hint, error, grow, suffix, secret, ...input }: TextBoxProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled label={label} hint={hint} error={error} grow={grow}>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          autoComplete="off"
          autoCorrect={false}
          autoCapitalize={secret ? 'none' : undefined}
          secureTextEntry={secret && !revealed}
          style={[styles.input, !input.multiline && styles.oneLine]}
          contentStyle={(secret || suffix !== undefined) && styles.beforeEnd}
          {...input}
        />
        {suffix !== undefined && (
          <View style={[styles.end, styles.suffix]}>
            <Text muted>{suffix}</Text>
          </View>
        )}
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'password.hide' : 'password.show')}
            onPress={() => setRevealed(!revealed)}
            style={styles.end}
          />
        )}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: { backgroundColor: colors.surface },
  oneLine: { height: size.touch },
  beforeEnd: { paddingRight: size.touchLarge },
  end: { position: 'absolute', top: 0, bottom: 0, right: 0, justifyContent: 'center' },
  suffix: { right: space.md, pointerEvents: 'none' },
}));
