import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import { Banner, Button, useToast } from '../../../components';
import type { Coordinates } from '../../../domain';
import { locateDevice } from '../locateDevice';

export function MyLocationButton({
  onLocate,
}: {
  onLocate: (coordinates: Coordinates) => void;
}): ReactElement {
  const { t } = useTranslation('properties');
  const { showErrorToast } = useToast();
  const dependencies = useDependencies();
  const {
    mutate: requestLocation,
    data: result,
    isPending,
  } = useMutation({
    mutationFn: () => locateDevice(dependencies),
    networkMode: 'always',
    onSuccess: ({ coordinates }) => coordinates && onLocate(coordinates),
    onError: showErrorToast,
  });
  const problem = result?.problem;
  const { openAppSettings, openLocationSettings } = dependencies.permissions;
  const settingsAction = {
    label: t('location.openSettings'),
    onPress:
      problem === 'services_off' ? openLocationSettings : openAppSettings,
  };

  return (
    <>
      <Button
        variant="secondary"
        icon="locate"
        label={t('location.use')}
        loading={isPending}
        onPress={() => requestLocation()}
      />
      {problem ? (
        <Banner
          tone="warning"
          message={t(`location.problems.${problem}`)}
          action={problem === 'weak_signal' ? undefined : settingsAction}
        />
      ) : null}
    </>
  );
}
