import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBack } from '@/shared/hooks/useBack';
import { useLayout } from '@/shared/hooks/useLayout';
import { size } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { Button } from './Button';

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
  /** Draws a way back over a detail that hides the list. Leave it out if the top bar has one. */
  onCloseDetail?(): void;
  closeLabel?: string;
  listWidth?: number;
}

/** A list with its detail beside it, or in its place where there is no room. Turning the device keeps the state of both. */
export function ListDetail({ list, detail, placeholder, onCloseDetail, closeLabel, listWidth = 360 }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const taken = useContext(TakenWidth);
  const sideBySide = useSideBySide();
  const detailOnly = !sideBySide && Boolean(detail);
  useBack(detailOnly ? onCloseDetail : undefined);

  return (
    <View style={styles.panes}>
      <View style={sideBySide ? [styles.side, { width: listWidth }] : detailOnly ? styles.hidden : styles.fill}>{list}</View>
      {(sideBySide || detailOnly) && (
        <View style={styles.fill}>
          {detailOnly && onCloseDetail && (
            <Button variant="text" icon="chevron-left" label={closeLabel ?? t('backToList')} onPress={onCloseDetail} style={styles.close} />
          )}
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
  close: { alignSelf: 'flex-start' },
}));
