import { useToast } from '../../../components';
import { useUpdateUser, type UserChanges } from '../../../services/userQueries';

interface UserSaving {
  /** Reports the result in a toast, and calls `onSaved` only after a success. */
  saveUser(changes: UserChanges, successMessage: string): void;
  isSaving: boolean;
}

export function useSaveUser(userId: string, onSaved?: () => void): UserSaving {
  const { showToast, showErrorToast } = useToast();
  const { mutateAsync: updateUser, isPending } = useUpdateUser(userId);
  return {
    isSaving: isPending,
    saveUser(changes, successMessage) {
      updateUser(changes).then(() => {
        onSaved?.();
        showToast(successMessage);
      }, showErrorToast);
    },
  };
}
