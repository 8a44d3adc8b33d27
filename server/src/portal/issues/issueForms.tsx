import type { FC } from 'hono/jsx';
import { MAX_NOTE_LENGTH } from '../../domain/limits.ts';
import type { Issue } from '../../features/issues/schemas.ts';
import { ISSUE_OUTCOME_LABELS } from '../../formatting/labels.ts';
import { TextAreaField } from '../components/fields.tsx';
import { SectionCard } from '../components/SectionCard.tsx';

const OUTCOME_OPTIONS = { '': 'None', ...ISSUE_OUTCOME_LABELS };

interface IssueFormProps {
  issue: Issue;
  /** The submitted values, when the note was refused. */
  invalidFields?: Record<string, string>;
}

const NoteField: FC<Omit<IssueFormProps, 'issue'> & { value?: string }> = ({
  value,
  invalidFields,
}) => (
  <TextAreaField
    name="note"
    label="Note (optional)"
    value={invalidFields?.note ?? value}
    maxlength={MAX_NOTE_LENGTH}
    error={invalidFields && `Use at most ${MAX_NOTE_LENGTH} characters.`}
  />
);

export const OutcomeForm: FC<IssueFormProps> = ({ issue, invalidFields }) => {
  const selectedOutcome = invalidFields?.outcome ?? issue.outcome ?? '';
  return (
    <SectionCard title="Record an outcome">
      <form id="outcome-form" class="stack" method="post" hx-morph-skip>
        <fieldset class="segmented-control">
          <legend class="visually-hidden">Outcome</legend>
          {Object.entries(OUTCOME_OPTIONS).map(([outcome, label]) => (
            <label>
              <input
                type="radio"
                name="outcome"
                value={outcome}
                checked={outcome === selectedOutcome}
              />
              {label}
            </label>
          ))}
        </fieldset>
        <NoteField value={issue.outcomeNote} invalidFields={invalidFields} />
        <button class="button">Save outcome</button>
      </form>
    </SectionCard>
  );
};

export const ResolveForm: FC<Omit<IssueFormProps, 'issue'>> = ({
  invalidFields,
}) => (
  <SectionCard title="Close this issue">
    <form id="resolve-form" class="stack" method="post" hx-morph-skip>
      <NoteField invalidFields={invalidFields} />
      <button class="button primary" name="action" value="resolve">
        Resolve
      </button>
    </form>
  </SectionCard>
);
