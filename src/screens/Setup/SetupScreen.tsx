import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow, Screen, SectionTitle } from '../../components';
import type { TabScreenProps } from '../../types/navigation';
import { CompanyCard } from './components/CompanyCard';
import { SETUP_SECTIONS } from './setupSections';

export function SetupScreen({
  navigation,
}: TabScreenProps<'Setup'>): ReactElement {
  const { t } = useTranslation('setup');
  return (
    <Screen title={t('title')}>
      <CompanyCard />
      {SETUP_SECTIONS.map(section => (
        <Fragment key={section.key}>
          <SectionTitle title={t(`sections.${section.key}`)} />
          <Card dense>
            {section.rows.map(({ route, icon, color }, index) => (
              <Fragment key={route}>
                {index > 0 && <Divider />}
                <ListRow
                  icon={icon}
                  iconColor={color}
                  title={t(`rows.${route}.title`)}
                  subtitle={t(`rows.${route}.subtitle`)}
                  onPress={() => navigation.navigate(route)}
                />
              </Fragment>
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
