import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UNIT_OUTCOME_APPEARANCE } from '../../constants/unitOutcome';
import type { UnitOutcome } from '../../domain';
import { IconLabel } from '../IconLabel';

interface OutcomeLabelProps {
  outcome: UnitOutcome;
  /** Follows the outcome's name, such as a time. */
  detail?: string | null;
}

export function OutcomeLabel({
  outcome,
  detail,
}: OutcomeLabelProps): ReactElement {
  const { t } = useTranslation(['common', 'dashboard']);
  const { icon, color, labelKey } = UNIT_OUTCOME_APPEARANCE[outcome];
  return (
    <IconLabel
      icon={icon}
      color={color}
      label={detail ? `${t(labelKey)} · ${detail}` : t(labelKey)}
    />
  );
}
