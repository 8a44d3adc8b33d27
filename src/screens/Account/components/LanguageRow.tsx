import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  OptionPickerSheet,
  type PickerOption,
} from '../../../components';
import type { Language } from '../../../domain';
import { usePreference } from '../../../hooks/usePreference';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('account');
  const [language, setLanguage] = usePreference('language');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // Each language has its own name, so that its readers find it under any setting.
  const options: PickerOption<Language | null>[] = [
    { value: null, label: t('language.automatic') },
    { value: 'en', label: 'English' },
    { value: 'es', label: 'Español' },
  ];
  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('language.title')}
        subtitle={options.find(option => option.value === language)?.label}
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionPickerSheet
        visible={isPickerVisible}
        title={t('language.title')}
        options={options}
        value={language}
        onChange={setLanguage}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
