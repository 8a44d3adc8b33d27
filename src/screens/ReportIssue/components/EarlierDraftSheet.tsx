import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components';
import { useFormatters } from '../../../i18n';
import { hasDraftContent, type IssueDraft } from '../../../services/issueDraft';
import { formatIssueTitle } from '../../../utils/issueFormat';
import { matchesParams, type ReportParams } from '../reportLocations';

interface EarlierDraftSheetProps {
  draft: IssueDraft;
  params: ReportParams;
  onDiscard: () => void;
}

/** Opens on mount when the restored draft is about another property or unit than `params`. */
export function EarlierDraftSheet({
  draft,
  params,
  onDiscard,
}: EarlierDraftSheetProps): ReactElement {
  const { t } = useTranslation('issues');
  const { formatUnitLocation } = useFormatters();
  const [isVisible, setIsVisible] = useState(
    hasDraftContent(draft) && !matchesParams(draft, params),
  );
  const description = [
    formatIssueTitle(t, draft),
    draft.property?.name,
    draft.unit && formatUnitLocation(draft.unit),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <ConfirmSheet
      visible={isVisible}
      destructive
      title={t('report.draftTitle')}
      message={t('report.draftMessage', { description })}
      confirmLabel={t('report.discardDraft')}
      cancelLabel={t('report.finishDraft')}
      onClose={() => setIsVisible(false)}
      onConfirm={() => {
        setIsVisible(false);
        onDiscard();
      }}
    />
  );
}
