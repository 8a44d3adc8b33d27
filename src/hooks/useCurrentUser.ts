import { useAppSelector } from '../redux/hooks';
import type { CurrentUser } from '../types/api';

export function useCurrentUser(): CurrentUser {
  const user = useAppSelector(state => state.auth.user);
  if (user === null) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}
