import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { font, radius, size, space, typeScale } from '@/shared/theme/tokens';
import { makeStyles, useTheme } from '@/shared/theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props extends Omit<TextInputProps, 'style'> {
  /** Both the placeholder and what a screen reader says. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** At the field's end, such as a scan button. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, trailing, style, onFocus, onBlur, ...input }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, focused && styles.focused, style]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={120}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && <IconButton icon="close" label={t('clear')} onPress={() => input.onChangeText('')} />}
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: {
    height: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1 },
  // The whole field shows the focus, so the input inside it does not.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.sm,
    color: colors.text,
    fontFamily: font.regular,
    fontSize: typeScale.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
