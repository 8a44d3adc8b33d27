import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference } from '../../hooks/usePreference';
import { IconButton } from '../IconButton';

export function TorchButton(): ReactElement {
  const { t } = useTranslation('camera');
  const [isTorchOn, setIsTorchOn] = usePreference('isTorchOn');
  return (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      variant={isTorchOn ? 'primary' : 'tonal'}
      accessibilityLabel={t(isTorchOn ? 'torchOff' : 'torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
}
