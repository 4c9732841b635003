import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '@/shared/hooks/useLayout';
import { size, space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { Row } from './Stack';

interface Props {
  /** How wide the content may get: `form` is readable, and `page` has room for tables and charts. */
  width?: 'dialog' | 'form' | 'page';
  /** Also centres the content from top to bottom. */
  centred?: boolean;
  /** Pinned under the content, in a row: give its buttons `grow`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A padded column that scrolls, for the body of a screen, a Settings section or a detail pane. */
export function Page({ width = 'form', centred, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { short } = useLayout();
  const column = [styles.column, { maxWidth: size[short && width === 'dialog' ? 'form' : width] + 2 * space.md }];
  return (
    <View style={styles.page}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={[column, styles.content, centred && styles.centred]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={styles.footer}>
          <Row style={column}>{footer}</Row>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1 },
  scroll: { outlineOffset: -3 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.md },
  content: { flexGrow: 1, gap: space.md, paddingVertical: space.md },
  centred: { justifyContent: 'center' },
  footer: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
}));
