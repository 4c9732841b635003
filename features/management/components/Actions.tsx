import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/shared/components/Button';
import { Row } from '@/shared/components/Stack';

/** What can be done with a record: buttons that fill as many rows as they need. */
export function Actions({ buttons }: { buttons: (ButtonProps | false)[] }): ReactNode {
  return (
    <Row wrap align="stretch">
      {buttons.map(button => button && <Button key={button.label} variant="outline" style={styles.button} {...button} />)}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
