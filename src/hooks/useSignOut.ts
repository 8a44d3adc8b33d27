import { useToast } from '../components';
import { useAppServices } from '../services/ServicesProvider';

export function useSignOut(): () => void {
  const { auth } = useAppServices();
  const { showErrorToast } = useToast();
  return () => {
    auth.signOut().catch(showErrorToast);
  };
}
