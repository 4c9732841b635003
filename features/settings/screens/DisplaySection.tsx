import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasRole } from '@/features/sign-in/hooks/useOperator';
import { useSession } from '@/features/sign-in/hooks/useSession';
import { Card } from '@/shared/components/Card';
import { Choices } from '@/shared/components/Choices';
import { Labelled } from '@/shared/components/Labelled';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Select } from '@/shared/components/Select';
import { LANGUAGES, ownName } from '@/shared/locales/languages';
import { usePreferences } from '../hooks/usePreferences';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const IDLE_MINUTES = [1, 2, 5, 15, 60];

export function DisplaySection(): ReactNode {
  const { t } = useTranslation('settings');
  const { appearance, language, idleMinutes, change } = usePreferences();
  const bound = useSession(({ device }) => device !== null);
  const supervisor = useHasRole('supervisor');
  return (
    <Page>
      <Card>
        <Labelled label={t('display.appearance')}>
          <Choices
            label={t('display.appearance')}
            options={APPEARANCES.map(value => ({ value, label: t(`display.${value}`) }))}
            value={appearance}
            onChange={value => change.run({ appearance: value })}
          />
        </Labelled>
        <Select
          label={t('display.language')}
          options={[{ value: null, label: t('display.deviceLanguage') }, ...LANGUAGES.map(value => ({ value, label: ownName(value) }))]}
          value={language}
          onChange={value => change.run({ language: value })}
        />
        <Select
          label={t('display.idle')}
          hint={bound ? t(supervisor ? 'display.idleHint' : 'display.idleFixed') : undefined}
          disabled={!supervisor}
          options={IDLE_MINUTES.map(count => ({ value: count, label: t('display.minutes', { count }) }))}
          value={idleMinutes}
          onChange={value => change.run({ idleMinutes: value })}
        />
        <Notice message={change.error} />
      </Card>
    </Page>
  );
}
