import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Heading } from '@/shared/components/Heading';
import { ListRow } from '@/shared/components/ListRow';
import { translate } from '@/shared/locales/i18n';
import { space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { SECTION_GROUPS, type SettingsSection } from '../sections';

interface Props {
  sections: SettingsSection[];
  openId: string | undefined;
  onOpen(id: string): void;
}

export function SectionList({ sections, openId, onOpen }: Props): ReactNode {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  return (
    <ScrollView>
      {SECTION_GROUPS.filter(group => sections.some(section => section.group === group)).map(group => (
        <Fragment key={group}>
          <Heading variant="label" muted style={styles.group}>
            {t(`group.${group}`)}
          </Heading>
          {sections
            .filter(section => section.group === group)
            .map(({ id, title, icon }) => (
              <ListRow
                key={id}
                title={translate(title)}
                icon={icon}
                chevron={openId === undefined}
                selected={id === openId}
                onPress={() => onOpen(id)}
              />
            ))}
        </Fragment>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: {
    padding: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
