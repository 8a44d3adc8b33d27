import { useRef, useState } from 'react';

import { useSaveDraft, type DraftType } from '../services/draftStorage';
import type { SavedPhoto } from '../sync/queueItem';
import { useQueueActions } from './useQueueActions';

export interface EditedDraft<Draft> {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  addPhoto: (capturedUri: string) => Promise<void>;
  removePhoto: (photo: SavedPhoto) => void;
}

/** Holds a draft with photos while it is on screen, and writes each change to disk. */
export function useEditedDraft<Draft extends { photos: SavedPhoto[] }>(
  draftType: DraftType<Draft>,
  getInitialDraft: () => Draft,
): EditedDraft<Draft> {
  const { savePhoto, deleteUnusedPhotos } = useQueueActions();
  const saveDraft = useSaveDraft(draftType);
  const [draft, setDraft] = useState(getInitialDraft);
  // A capture can finish after further edits, which it must not overwrite.
  const latestDraft = useRef(draft);

  function updateDraft(
    changes: Partial<Draft> | { photos: SavedPhoto[] },
  ): void {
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
  };
}
