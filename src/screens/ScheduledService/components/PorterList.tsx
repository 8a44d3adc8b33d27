import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Avatar,
  Card,
  Divider,
  ListRow,
  OptionPickerSheet,
} from '../../../components';
import { useUnloadedMessage } from '../../../hooks/useUnloadedMessage';
import type {
  ScheduledServiceDetail,
  ServicePorter,
} from '../../../services/scheduleQueries';
import { useActiveUsers } from '../../../services/userQueries';
import { useServicePorters } from '../hooks/useServicePorters';
import { isEditable } from '../serviceRules';

export function PorterList({
  service,
}: {
  service: ScheduledServiceDetail;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const [selectedPorter, setSelectedPorter] = useState<ServicePorter>();
  const [openSheet, setOpenSheet] = useState<'actions' | 'replacement' | null>(
    null,
  );
  const porterQuery = useActiveUsers('porter');
  const unloadedMessage = useUnloadedMessage(porterQuery);
  const { assignedIds, isSaving, savePorters, describeWorkload } =
    useServicePorters(service);
  const remainingIds = assignedIds.filter(id => id !== selectedPorter?.id);
  const name = selectedPorter?.displayName ?? '';
  const canChange = (porter: ServicePorter) =>
    porter.isAssigned && isEditable(service);
  const closeSheet = () => setOpenSheet(null);

  function describePorter({
    id,
    isAssigned,
    hasOpenShift,
  }: ServicePorter): string {
    if (hasOpenShift) {
      return t(isAssigned ? 'service.clockedIn' : 'service.removedClockedIn');
    }
    return describeWorkload(id);
  }

  function openActions(porter: ServicePorter): void {
    setSelectedPorter(porter);
    setOpenSheet('actions');
  }

  return (
    <Card
      dense
      borderColor={service.status === 'unassigned' ? 'warning' : undefined}
    >
      {service.porters.length === 0 && (
        <ListRow
          icon="person-remove"
          iconColor="warning"
          title={t('noPorter')}
          subtitle={t('service.unassigned')}
        />
      )}
      {service.porters.map((porter, index) => (
        <Fragment key={porter.id}>
          {index > 0 && <Divider />}
          <ListRow
            leading={<Avatar name={porter.displayName} size={40} />}
            title={porter.displayName}
            subtitle={describePorter(porter)}
            subtitleColor={porter.hasOpenShift ? 'accent' : 'textMuted'}
            value={canChange(porter) ? t('service.change') : undefined}
            disabled={isSaving}
            onPress={canChange(porter) ? () => openActions(porter) : undefined}
          />
        </Fragment>
      ))}
      <ActionSheet
        visible={openSheet === 'actions'}
        onClose={closeSheet}
        title={name}
        subtitle={t(
          selectedPorter?.hasOpenShift
            ? 'service.openShiftEffect'
            : 'service.singleDate',
        )}
        actions={[
          {
            icon: 'swap-horizontal',
            label: t('service.replace'),
            onPress: () => setOpenSheet('replacement'),
          },
          {
            icon: 'person-remove',
            label: t('service.remove'),
            destructive: true,
            onPress: () => savePorters(remainingIds),
          },
        ]}
      />
      <OptionPickerSheet
        visible={openSheet === 'replacement'}
        onClose={closeSheet}
        title={t('service.replaceTitle', { name })}
        options={(porterQuery.data ?? [])
          .filter(porter => !assignedIds.includes(porter.id))
          .map(({ id, displayName }) => ({
            value: id,
            label: displayName,
            description: describeWorkload(id),
          }))}
        emptyMessage={unloadedMessage ?? t('service.noOtherPorters')}
        value={null}
        onChange={porterId => savePorters([...remainingIds, porterId])}
      />
    </Card>
  );
}
