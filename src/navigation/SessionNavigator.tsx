import { useEffect, useState, type ReactElement } from 'react';

import { useAppSelector } from '../redux/hooks';
import {
  useAppServices,
  UserServicesProvider,
} from '../services/ServicesProvider';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** A failed read goes to the error boundary, whose Retry repeats it. Signing in again would need the network. */
function useRestoreState(): void {
  const { restoreState } = useAppServices();
  const [error, setError] = useState<unknown>(null);
  useEffect(() => {
    restoreState().catch(setError);
  }, [restoreState]);
  if (error) {
    throw error;
  }
}

export function SessionNavigator(): ReactElement | null {
  useRestoreState();
  const { isRestoring, user, isDeactivated } = useAppSelector(
    state => state.auth,
  );
  const userServices = useAppServices().auth.getUserServices();

  if (isRestoring) {
    return null;
  }
  if (!user || !userServices) {
    return <SignedOutNavigator />;
  }
  return (
    <UserServicesProvider services={userServices}>
      {/* The key closes every open screen when the user's access changes. */}
      <SignedInNavigator key={isDeactivated ? 'deactivated' : user.role} />
    </UserServicesProvider>
  );
}
