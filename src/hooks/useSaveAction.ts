import { useRef, useState } from 'react';

import { useDependencies } from '../adapters/DependenciesProvider';
import { useToast } from '../components/overlays/ToastProvider';

interface SaveAction {
  isSaving: boolean;
  /** Ignores further calls until `save` has settled. Haptics signal the outcome. */
  runSave: (save: () => Promise<void>) => Promise<void>;
}

/** `showError` defaults to a toast with the error's wording. */
export function useSaveAction(
  showError?: (error: unknown) => void,
): SaveAction {
  const { haptics } = useDependencies();
  const { showErrorToast } = useToast();
  const [isSaving, setIsSaving] = useState(false);
  // The second press of a double tap can arrive before `isSaving` has rendered.
  const isSavingRef = useRef(false);

  async function runSave(save: () => Promise<void>): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setIsSaving(true);
    try {
      await save();
      haptics.playEffect('success');
    } catch (error) {
      haptics.playEffect('error');
      (showError ?? showErrorToast)(error);
    } finally {
      isSavingRef.current = false;
      setIsSaving(false);
    }
  }

  return { isSaving, runSave };
}
