import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ChipRow,
  ChoiceChip,
  TextField,
  useToast,
} from '../../../components';
import { ISSUE_OUTCOMES, MAX_NOTE_LENGTH } from '../../../domain';
import { useRecordIssueOutcome } from '../../../services/issueQueries';
import type { Schemas } from '../../../types/api';
import type { DisplayedIssue } from '../../../types/issues';
import { styles } from '../styles';

interface OutcomeSheetProps {
  issue: DisplayedIssue;
  visible: boolean;
  onClose: () => void;
}

/** Keeps unsaved input while it is closed. */
export function OutcomeSheet({
  issue,
  visible,
  onClose,
}: OutcomeSheetProps): ReactElement {
  const { t } = useTranslation(['issues', 'common']);
  const { showToast, showErrorToast } = useToast();
  const mutation = useRecordIssueOutcome(issue.id);
  const [editedInput, setEditedInput] = useState<Required<
    Schemas['IssueOutcomeInput']
  > | null>(null);
  const input = editedInput ?? {
    outcome: issue.outcome,
    note: issue.outcomeNote,
  };

  function saveOutcome(): void {
    mutation.mutate(input, {
      onSuccess() {
        onClose();
        setEditedInput(null);
        showToast(t('detail.outcomeSaved'));
      },
      onError: showErrorToast,
    });
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t('detail.recordOutcome')}
      footer={
        <Button
          label={t('common:actions.save')}
          disabled={
            input.outcome === issue.outcome && input.note === issue.outcomeNote
          }
          loading={mutation.isPending}
          onPress={saveOutcome}
        />
      }
    >
      <ChipRow wrap>
        {ISSUE_OUTCOMES.map(outcome => {
          const isSelected = outcome === input.outcome;
          return (
            <ChoiceChip
              key={outcome}
              label={t(`outcomes.${outcome}`)}
              selected={isSelected}
              onPress={() =>
                setEditedInput({
                  ...input,
                  outcome: isSelected ? null : outcome,
                })
              }
              style={styles.outcome}
            />
          );
        })}
      </ChipRow>
      <TextField
        multiline
        label={t('fields.note')}
        hint={t('detail.outcomeNoteHint')}
        maxLength={MAX_NOTE_LENGTH}
        value={input.note}
        onChangeText={note => setEditedInput({ ...input, note })}
      />
    </BottomSheet>
  );
}
