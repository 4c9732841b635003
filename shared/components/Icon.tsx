import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import type { Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Screen readers skip it: the word beside it, or its button's label, carries the meaning. */
export const Icon = memo(function Icon({ name, size = 24, tone = 'neutral', color }: Props): ReactNode {
  const { tones } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? tones[tone].main} />;
});
