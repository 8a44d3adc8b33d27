import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { PorterPickerSheet } from '../../../components/schedule/PorterPickerSheet';
import { RestoreSheet } from '../../../components/schedule/RestoreSheet';
import type { ScheduledServiceDetail } from '../../../services/scheduleQueries';
import { useActiveUsers } from '../../../services/userQueries';
import { useServicePorters } from '../hooks/useServicePorters';

export function ServiceFooter({
  service,
}: {
  service: ScheduledServiceDetail;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const [openSheet, setOpenSheet] = useState<'porters' | 'restore' | null>(
    null,
  );
  const { assignedIds, isSaving, savePorters, describeWorkload } =
    useServicePorters(service);
  const portersQuery = useActiveUsers('porter');
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      {service.isRestorable ? (
        <Button
          icon="refresh"
          label={t('restore.action')}
          onPress={() => setOpenSheet('restore')}
        />
      ) : (
        <Button
          icon="person-add"
          label={t(assignedIds.length > 0 ? 'service.add' : 'service.assign')}
          loading={isSaving}
          onPress={() => setOpenSheet('porters')}
        />
      )}
      <PorterPickerSheet
        portersQuery={portersQuery}
        visible={openSheet === 'porters'}
        onClose={closeSheet}
        title={t('porters')}
        subtitle={t('service.singleDate')}
        values={assignedIds}
        describePorter={describeWorkload}
        onChange={savePorters}
      />
      <RestoreSheet
        visible={openSheet === 'restore'}
        onClose={closeSheet}
        scope={{
          serviceDate: service.serviceDate,
          scheduledServiceId: service.id,
        }}
        serviceCount={1}
      />
    </>
  );
}
