import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow } from '../../../components';
import { IntroductionSheet } from '../../../components/route/IntroductionSheet';

export function PorterCard(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  return (
    <Card dense>
      <ListRow
        icon="time-outline"
        title={t('shifts.title')}
        subtitle={t('shifts.hint')}
        onPress={() => navigation.navigate('OwnShifts')}
      />
      <Divider />
      <ListRow
        icon="help-circle-outline"
        title={t('help.title')}
        subtitle={t('help.hint')}
        onPress={() => setIsHelpVisible(true)}
      />
      <IntroductionSheet
        visible={isHelpVisible}
        onClose={() => setIsHelpVisible(false)}
      />
    </Card>
  );
}
