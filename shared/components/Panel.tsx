import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/shared/theme/tokens';
import { CrashGuard } from './CrashGuard';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Row } from './Stack';

export interface PanelProps {
  title: string;
  onClose(): void;
  /** A button beside the title, where it takes no room from the content. */
  action?: ReactNode;
  /** Pinned under the content, in a row: give its buttons `grow`. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. It then has no padding. */
  scroll?: boolean;
  children?: ReactNode;
}

/** The inside of a sheet or a dialog. */
export function Panel({
  title,
  onClose,
  action,
  footer,
  scroll = true,
  style,
  children,
}: PanelProps & { style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={style}>
      <Row style={styles.header}>
        <Heading variant="title" grow numberOfLines={2}>
          {title}
        </Heading>
        {action ? <View style={styles.action}>{action}</View> : null}
        <IconButton icon="close" label={t('close')} onPress={onClose} />
      </Row>
      <CrashGuard onLeave={onClose}>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <Row style={styles.footer}>{footer}</Row> : null}
      </CrashGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.md, paddingRight: space.xs },
  action: { maxWidth: '55%', marginBottom: space.xs },
  content: { gap: 12, paddingHorizontal: space.md, paddingVertical: space.xs },
  footer: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xs },
});
