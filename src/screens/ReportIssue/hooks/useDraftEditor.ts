import { useDependencies } from '../../../adapters/DependenciesProvider';
import {
  useEditedDraft,
  type EditedDraft,
} from '../../../hooks/useEditedDraft';
import { useQueueActions } from '../../../hooks/useQueueActions';
import { useSaveDraft } from '../../../services/draftStorage';
import {
  ISSUE_DRAFT_TYPE,
  type IssueDraft,
} from '../../../services/issueDraft';
import type { QueuedProperty } from '../../../sync/queueItem';
import type { ReportLocation } from '../reportLocations';

interface DraftEditor extends EditedDraft<IssueDraft> {
  /** Deletes the draft and its photos, and starts an empty one. */
  discardDraft: () => void;
  submitDraft: (property: QueuedProperty) => Promise<void>;
}

export function useDraftEditor(
  storedDraft: IssueDraft | null,
  getInitialLocation: () => ReportLocation,
): DraftEditor {
  const { idGenerator } = useDependencies();
  const { deleteUnusedPhotos, submitIssue } = useQueueActions();
  const saveDraft = useSaveDraft(ISSUE_DRAFT_TYPE);
  const editedDraft = useEditedDraft(
    ISSUE_DRAFT_TYPE,
    () => storedDraft ?? buildEmptyDraft(),
  );
  const { draft, updateDraft } = editedDraft;

  function buildEmptyDraft(): IssueDraft {
    return {
      ...getInitialLocation(),
      id: idGenerator.generateId(),
      type: 'violation',
      category: null,
      note: '',
      photos: [],
    };
  }

  return {
    ...editedDraft,
    discardDraft() {
      updateDraft(buildEmptyDraft());
      void deleteUnusedPhotos(draft.photos);
    },
    async submitDraft(property) {
      await submitIssue({ ...draft, property, issueType: draft.type });
      saveDraft(null);
    },
  };
}
