import { onlineManager } from '@tanstack/react-query';

import type { AppDependencies } from '../../adapters/appDependencies';
import type { Unsubscribe } from '../../adapters/subscription';
import type { UserServices } from '../userServices';
import { openChangeStream } from './changeStream';
import { createQueryInvalidator } from './queryInvalidator';

const POLL_INTERVAL_MS = 15_000;

/** Keeps the user's queries current: from the event stream, or by polling while it is down. */
export function startLiveUpdates(
  dependencies: AppDependencies,
  userServices: UserServices,
): Unsubscribe {
  const invalidator = createQueryInvalidator(userServices.queryClient);
  let isConnected = false;

  function setConnected(value: boolean): void {
    isConnected = value;
    // An open stream resumes paused queries even while the OS reports the network as offline.
    onlineManager.setOnline(value || dependencies.connectivity.isOnline());
  }

  const closeStream = openChangeStream(dependencies, userServices, {
    onConnect() {
      // The server does not replay the changes that happened before this connection.
      invalidator.invalidateAll();
      setConnected(true);
    },
    onChanges: invalidator.invalidateChanged,
    onDisconnect: () => setConnected(false),
  });
  const pollTimer = setInterval(() => {
    if (!isConnected) {
      invalidator.invalidateAll();
    }
  }, POLL_INTERVAL_MS);

  return () => {
    clearInterval(pollTimer);
    closeStream();
    invalidator.stop();
  };
}
