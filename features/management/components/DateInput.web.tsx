import type { CSSProperties, ReactNode } from 'react';
import { font, radius, size, space, typeScale } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import type { DateInputProps } from './DateInput';

export function DateInput({ label, mode, value, onChange }: DateInputProps): ReactNode {
  const { colors, dark } = useTheme();
  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    height: size.touch,
    paddingInline: space.sm,
    border: `1px solid ${colors.fieldBorder}`,
    borderRadius: radius.md,
    background: colors.surface,
    color: colors.text,
    colorScheme: dark ? 'dark' : 'light',
    fontFamily: font.regular,
    fontSize: typeScale.body.fontSize,
  };
  return <input type={mode} aria-label={label} value={value} onChange={event => onChange(event.target.value)} style={style} />;
}
