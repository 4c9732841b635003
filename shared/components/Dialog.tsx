import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/shared/hooks/useLayout';
import { radius, size, space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { Layer } from './Layer';
import { Overlay } from './Overlay';
import { Panel, type PanelProps } from './Panel';

export function Dialog({ open = true, ...panel }: PanelProps & { open?: boolean }): ReactNode {
  const styles = useStyles();
  const { short } = useLayout();
  if (!open) return null;
  return (
    <Layer>
      <Overlay title={panel.title} onClose={panel.onClose}>
        <View style={[styles.centre, short && styles.shortCentre]}>
          <Panel style={[styles.dialog, short && styles.shortDialog]} {...panel} />
        </View>
      </Overlay>
    </Layer>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: size.topBar,
    pointerEvents: 'box-none',
  },
  shortCentre: { paddingVertical: space.md },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    flexShrink: 1,
    paddingTop: space.sm,
    paddingBottom: 12,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  shortDialog: { maxWidth: size.form },
}));
