import type { FC } from 'hono/jsx';
import { MAX_NOTE_LENGTH } from '../../domain/limits.ts';
import { TextAreaField } from '../components/fields.tsx';
import { SectionCard } from '../components/SectionCard.tsx';

export interface MissedPickupFormState {
  note?: string;
  error?: string;
}

export const MissedPickupForm: FC<MissedPickupFormState> = ({
  note,
  error,
}) => (
  <SectionCard title="Report a missed pickup">
    <form id="missed-pickup-form" class="stack" method="post" hx-morph-skip>
      <TextAreaField
        name="note"
        label="Note for the porter"
        hint="The porter returns on the current or next route, and you get the photo."
        value={note}
        error={error}
        maxlength={MAX_NOTE_LENGTH}
        autofocus={Boolean(error)}
        required
      />
      <button class="button primary">Request a return visit</button>
    </form>
  </SectionCard>
);
