import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from '@/shared/theme/tokens';

interface Props extends ViewProps {
  gap?: Space | 'none';
  padding?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
}

export function Column({ gap = 'md', padding, align, justify, grow, style, ...view }: Props): ReactNode {
  const layout = { gap: gap === 'none' ? 0 : space[gap], padding: padding && space[padding], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && styles.grow, style]} {...view} />;
}

export function Row({ wrap, style, ...column }: Props & { wrap?: boolean }): ReactNode {
  return <Column gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...column} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 }, row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
