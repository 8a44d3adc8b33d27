import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { checkBrandColor, MIN_CONTRAST_RATIO } from '../../../domain';

interface ContrastWarningProps {
  color: string;
  onSelectSuggestion: (color: string) => void;
}

export function ContrastWarning({
  color,
  onSelectSuggestion,
}: ContrastWarningProps): ReactElement | null {
  const { t } = useTranslation('branding', { keyPrefix: 'contrast' });
  const { ratio, suggestedColor } = checkBrandColor(color);
  if (suggestedColor === null) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="contrast"
      message={t('message', { ratio, minRatio: MIN_CONTRAST_RATIO })}
      action={{
        label: t('useSuggestion', { suggestedColor }),
        onPress: () => onSelectSuggestion(suggestedColor),
      }}
    />
  );
}
