import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { DiscardDialog } from '@/shared/components/DiscardDialog';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { SwitchField } from '@/shared/forms/SwitchField';
import { TextField } from '@/shared/forms/TextField';
import { useUnsavedChanges } from '@/shared/hooks/useUnsavedChanges';
import { BridgeSearch } from '../components/BridgeSearch';
import { LinkCard } from '../components/LinkCard';
import { TestVerdict } from '../components/TestVerdict';
import { useConnectionForm } from '../hooks/useConnectionForm';
import { useLink } from '../hooks/useLink';

export function ControllerSection({ onSaved }: { onSaved?(): void }): ReactNode {
  const { t } = useTranslation(['controller', 'common']);
  const link = useLink();
  const { control, key, search, test, save, error, edited } = useConnectionForm(onSaved);
  const leaving = useUnsavedChanges(edited);

  const footer = (
    <Column grow gap="sm">
      <Notice message={error} />
      {test.result && <TestVerdict result={test.result} />}
      <Row>
        <Button grow variant="outline" label={t('connection.test')} busy={test.busy} onPress={test.run} />
        <Button grow label={t('common:save')} busy={save.busy} onPress={save.run} />
      </Row>
    </Column>
  );

  return (
    <Page footer={footer}>
      <LinkCard {...link} />
      <Card title={t('connection.title')}>
        <Text variant="small" muted>
          {t('connection.help')}
        </Text>
        <Row align="flex-start">
          <TextField grow control={control} name="host" label={t('connection.host')} autoCapitalize="none" inputMode="url" />
          <View style={styles.port}>
            <TextField control={control} name="port" label={t('connection.port')} inputMode="numeric" />
          </View>
        </Row>
        <BridgeSearch {...search} />
        <SwitchField control={control} name="tls" label={t('connection.tls')} hint={t('connection.tlsHint')} />
        <TextField secret control={control} name="key" label={t('connection.key')} hint={t(`connection.keyHint.${key}`)} />
      </Card>
      <DiscardDialog question={leaving} />
    </Page>
  );
}

const styles = StyleSheet.create({ port: { width: 104 } });
