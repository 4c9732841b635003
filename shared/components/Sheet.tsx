import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/shared/hooks/useLayout';
import { radius, size, space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { Layer } from './Layer';
import { Overlay } from './Overlay';
import { Panel, type PanelProps } from './Panel';

const HANDLE_HEIGHT = 16;
/** A resize changes the room and then the content. While animating the first, the library misses the second and leaves the sheet low. */
const MOTION = { duration: 0 };

interface Props extends PanelProps {
  open?: boolean;
  /** The widest that it gets. */
  width?: number;
}

/** As tall as its content, up to the top bar. With `scroll={false}` it takes that whole height, for a list to fill. */
export function Sheet({ open = true, ...sheet }: Props): ReactNode {
  if (!open) return null;
  return (
    <Layer>
      <Overlay title={sheet.title} onClose={sheet.onClose}>
        <OpenSheet {...sheet} />
      </Overlay>
    </Layer>
  );
}

function OpenSheet({ width, ...panel }: Props): ReactNode {
  const styles = useStyles();
  const { height, short } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const clearance = short ? space.xs : size.topBar;
  const [room, setRoom] = useState(height - top - clearance);
  // An owner may ignore a request to close, as in mid-payment. A sheet that was dragged away must then come back.
  const [dismissals, setDismissals] = useState(0);
  // The library ignores a move to position 0, so the tallest sheet stops one point short of it.
  const limit = { [panel.scroll === false ? 'height' : 'maxHeight']: room - HANDLE_HEIGHT - 1 };

  return (
    <View
      onLayout={event => setRoom(event.nativeEvent.layout.height)}
      style={[styles.room, { marginTop: clearance, maxWidth: width ?? (short ? size.form : 480) }]}
    >
      <BottomSheet
        key={dismissals}
        detached
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={MOTION}
        backgroundComponent={null}
        handleComponent={Handle}
        enablePanDownToClose
        enableOverDrag={false}
        // Only the handle drags, so that a hurried tap on the keypad never moves the sheet.
        enableContentPanningGesture={false}
        onClose={() => {
          panel.onClose();
          setDismissals(dismissals + 1);
        }}
      >
        <BottomSheetView>
          <Panel style={[styles.panel, limit, { paddingBottom: bottom + (short ? space.xs : 12) }]} {...panel} />
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  room: {
    flex: 1,
    width: '100%',
    alignSelf: 'center',
    pointerEvents: 'box-none',
    // A browser scrolls a box that only hides its overflow to reach a focused field, which would displace a sheet that is still rising.
    overflow: Platform.OS === 'web' ? ('clip' as 'hidden') : 'hidden',
  },
  panel: { backgroundColor: colors.surface },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  grip: { width: 36, height: 4, marginBottom: space.xs, borderRadius: 2, backgroundColor: colors.border },
}));
