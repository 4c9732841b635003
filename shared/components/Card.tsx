import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, type Space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { Heading } from './Heading';
import { Row } from './Stack';

interface Props extends ViewProps {
  title?: string;
  /** Beside the title. */
  action?: ReactNode;
  gap?: Space;
  /** No padding or gaps, for list rows. */
  flush?: boolean;
}

export function Card({ title, action, gap = 'md', flush, style, children, ...view }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, flush ? styles.flush : [styles.padded, { gap: space[gap] }], style]} {...view}>
      {title ? (
        <Row style={flush && styles.padded}>
          <Heading grow>{title}</Heading>
          {action}
        </Row>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { borderRadius: radius.md, borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  padded: { padding: space.md },
  flush: { overflow: 'hidden' },
}));
