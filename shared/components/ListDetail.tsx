import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/shared/hooks/useLayout';
import { useStableCallback } from '@/shared/hooks/useStableCallback';
import { size } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { TakeBack } from './Screen';

/** How much of the window's width the lists further out have taken. */
const TakenWidth = createContext(0);

/** Whether a `ListDetail` placed here shows both of its panes. */
export function useSideBySide(): boolean {
  return useLayout().width - useContext(TakenWidth) >= size.wide;
}

interface Props {
  list: ReactNode;
  /** Null while nothing is chosen. */
  detail: ReactNode;
  /** Fills the second pane while nothing is chosen. */
  placeholder?: ReactNode;
  /** What the top bar's back button does while the detail hides the list. */
  onCloseDetail?(): void;
  listWidth?: number;
}

/** A list with its detail beside it, or in its place where there is no room. Turning the device keeps the state of both. */
export function ListDetail({ list, detail, placeholder, onCloseDetail, listWidth = 360 }: Props): ReactNode {
  const styles = useStyles();
  const taken = useContext(TakenWidth);
  const sideBySide = useSideBySide();
  const detailOnly = !sideBySide && Boolean(detail);

  const takeBack = useContext(TakeBack);
  const back = useStableCallback(() => onCloseDetail?.());
  const closable = detailOnly && onCloseDetail !== undefined;
  useEffect(() => {
    if (!closable) return;
    takeBack({ back });
    return () => takeBack(null);
  }, [closable, takeBack, back]);

  return (
    <View style={styles.panes}>
      <View style={sideBySide ? [styles.side, { width: listWidth }] : detailOnly ? styles.hidden : styles.fill}>{list}</View>
      {(sideBySide || detailOnly) && (
        <View style={styles.fill}>
          <TakenWidth value={taken + (sideBySide ? listWidth : 0)}>{detail || placeholder}</TakenWidth>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  side: { borderRightWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  fill: { flex: 1 },
  hidden: { display: 'none' },
}));
