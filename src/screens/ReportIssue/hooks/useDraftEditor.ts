import { useRef, useState } from 'react';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import { useQueueActions } from '../../../hooks/useQueueActions';
import {
  useSaveIssueDraft,
  type IssueDraft,
} from '../../../services/issueDraft';
import type { QueuedProperty, SavedPhoto } from '../../../sync/queueItem';
import type { ReportLocation } from '../reportLocations';

interface DraftEditor {
  draft: IssueDraft;
  updateDraft: (changes: Partial<IssueDraft>) => void;
  addPhoto: (capturedUri: string) => Promise<void>;
  removePhoto: (photo: SavedPhoto) => void;
  /** Deletes the draft and its photos, and starts an empty one. */
  discardDraft: () => void;
  submitDraft: (property: QueuedProperty) => Promise<void>;
}

/** Holds the report on screen and writes each change to disk. */
export function useDraftEditor(
  storedDraft: IssueDraft | null,
  getInitialLocation: () => ReportLocation,
): DraftEditor {
  const { idGenerator } = useDependencies();
  const { savePhoto, deleteUnusedPhotos, submitIssue } = useQueueActions();
  const saveDraft = useSaveIssueDraft();
  const [draft, setDraft] = useState(() => storedDraft ?? buildEmptyDraft());
  // A capture can finish after further edits, which it must not overwrite.
  const latestDraft = useRef(draft);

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

  function updateDraft(changes: Partial<IssueDraft>): void {
    latestDraft.current = { ...latestDraft.current, ...changes };
    setDraft(latestDraft.current);
    saveDraft(latestDraft.current);
  }

  return {
    draft,
    updateDraft,
    async addPhoto(capturedUri) {
      const photo = await savePhoto(capturedUri);
      updateDraft({ photos: [...latestDraft.current.photos, photo] });
    },
    removePhoto(photo) {
      updateDraft({ photos: draft.photos.filter(({ id }) => id !== photo.id) });
      void deleteUnusedPhotos([photo]);
    },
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
