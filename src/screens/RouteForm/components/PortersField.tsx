import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { PorterPickerSheet } from '../../../components/schedule/PorterPickerSheet';
import { useUnloadedMessage } from '../../../hooks/useUnloadedMessage';
import { useActiveUsers } from '../../../services/userQueries';

interface PortersFieldProps {
  label: string;
  porterIds: string[];
  onChange: (porterIds: string[]) => void;
}

export function PortersField({
  label,
  porterIds,
  onChange,
}: PortersFieldProps): ReactElement {
  const { t } = useTranslation('schedule');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const query = useActiveUsers('porter');
  const unloadedMessage = useUnloadedMessage(query);
  const porterNames = query.data
    ?.filter(porter => porterIds.includes(porter.id))
    .map(porter => porter.displayName);
  return (
    <>
      <SelectField
        label={label}
        icon="person-outline"
        placeholder={unloadedMessage ?? t('noPorter')}
        value={porterNames?.join(', ')}
        onPress={() => setIsPickerVisible(true)}
      />
      <PorterPickerSheet
        portersQuery={query}
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={label}
        values={porterIds}
        onChange={onChange}
      />
    </>
  );
}
