import { z } from 'zod';

import type { AppDependencies } from '../../adapters/appDependencies';
import type { StreamEvent } from '../../adapters/eventStream';
import type { Unsubscribe } from '../../adapters/subscription';
import { EVENT_STREAM_PING_INTERVAL_MS } from '../../domain';
import { ignoreError } from '../ignoreError';
import { parseJson } from '../parseJson';
import type { UserServices } from '../userServices';
import type { Change } from './queryInvalidator';

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** A connection can die without closing. Two missed pings detect that. */
const IDLE_TIMEOUT_MS = 2.5 * EVENT_STREAM_PING_INTERVAL_MS;

const changesSchema = z.array(
  z.object({ topic: z.string(), propertyId: z.string().nullable() }),
);

interface ChangeStreamListeners {
  onConnect(): void;
  onChanges(changes: Change[]): void;
  onDisconnect(): void;
}

/** The jitter keeps phones from reconnecting all at once after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = INITIAL_RECONNECT_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_RECONNECT_DELAY_MS) * (1 - Math.random() / 2);
}

/** Keeps one connection to `GET /events` open until the returned function is called. */
export function openChangeStream(
  { apiUrl, connectivity, eventStream }: AppDependencies,
  { api, getAccessToken }: UserServices,
  listeners: ChangeStreamListeners,
): Unsubscribe {
  let status: 'connecting' | 'connected' | 'waiting' | 'closed' = 'connecting';
  let failureCount = 0;
  let closeConnection: Unsubscribe | undefined;
  /** The reconnect delay while `status` is "waiting", and the idle timeout otherwise. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function handleFailure(): void {
    if (status === 'closed') {
      return;
    }
    closeConnection?.();
    status = 'waiting';
    failureCount += 1;
    restartTimer(connect, getReconnectDelayMs(failureCount));
    listeners.onDisconnect();
  }

  function handleClose(errorStatus: number | null): void {
    if (errorStatus === 401 || errorStatus === 403) {
      // A captive portal can send these too. A JSON request tells them apart and renews the token.
      api.GET('/me').catch(ignoreError);
    }
    handleFailure();
  }

  function handleEvent({ type, data }: StreamEvent): void {
    restartIdleTimeout();
    // A captive portal can also answer 200, so only the first ping proves the connection.
    if (status === 'connecting') {
      status = 'connected';
      failureCount = 0;
      listeners.onConnect();
    }
    if (type === 'change') {
      listeners.onChanges(parseJson(data, changesSchema) ?? []);
    }
  }

  function restartIdleTimeout(): void {
    restartTimer(handleFailure, IDLE_TIMEOUT_MS);
  }

  function openConnection(accessToken: string): void {
    if (status === 'closed') {
      return;
    }
    restartIdleTimeout();
    closeConnection = eventStream.connect({
      url: `${apiUrl}/events`,
      accessToken,
      eventTypes: ['change', 'ping'],
      onOpen: restartIdleTimeout,
      onEvent: handleEvent,
      onClose: handleClose,
    });
  }

  function connect(): void {
    clearTimeout(timer);
    status = 'connecting';
    getAccessToken().then(openConnection, handleFailure);
  }

  const unsubscribeFromConnectivity = connectivity.subscribe(isOnline => {
    if (isOnline && status === 'waiting') {
      connect();
    }
  });
  connect();

  return () => {
    status = 'closed';
    clearTimeout(timer);
    closeConnection?.();
    unsubscribeFromConnectivity();
  };
}
