import { createEmitter } from '../../src/adapters/subscription';
import type { Schemas } from '../../src/types/api';
import { addAssignmentRoutes } from './assignmentRoutes';
import {
  addAuthRoutes,
  authenticateRequest,
  createSession,
} from './authRoutes';
import { addEventRoutes } from './eventRoutes';
import {
  applyFault,
  createFaultRegistry,
  type FaultRegistry,
  type RecordedRequest,
} from './faults';
import { addIssueRoutes, addMessageRoutes } from './issueAndMessageRoutes';
import { addMediaRoutes } from './mediaRoutes';
import { addPickupRoutes } from './pickupRoutes';
import { createRouter, type Router } from './routing';
import { createServerState, type ServerState } from './serverState';
import { addShiftRoutes } from './shiftRoutes';

export const DEFAULT_PASSWORD = 'in-memory-password';

export interface InMemoryServer
  extends
    Pick<Router, 'setRoute'>,
    Pick<FaultRegistry, 'injectFault' | 'clearFaults'> {
  fetch(request: Request): Promise<Response>;
  state: ServerState;
  /** Every request so far, those with a fault included. */
  requests: RecordedRequest[];
  addUser(user: Schemas['CurrentUser'], password?: string): void;
  deactivateUser(userId: string): void;
  /** Admins read every property; other users need their id in `readerIds`. */
  addProperty(property: Schemas['Property'], readerIds?: string[]): void;
  /** Also stores the assignment's property and shifts. */
  addAssignment(porterId: string, assignment: Schemas['Assignment']): void;
  /** Signs the user in without a request. */
  createSession(userId: string): Schemas['TokenPair'];
  expireAccessTokens(): void;
  /** Invalidates every access token and refresh token. */
  endSessions(): void;
  /** Sends `change` on every open event stream. Writes announce nothing by themselves. */
  publishChange(change: Schemas['Change']): void;
}

async function recordRequest(request: Request): Promise<RecordedRequest> {
  const { method, headers } = request;
  const { pathname, searchParams } = new URL(request.url);
  const isJson = headers.get('content-type')?.includes('application/json');
  const text = isJson ? await request.text() : '';
  const body = text ? JSON.parse(text) : {};
  return { method, path: pathname, query: searchParams, headers, body };
}

/** Returns a stand-in for the API. It has no business rules beyond ownership and idempotency. */
export function createInMemoryServer(): InMemoryServer {
  const state = createServerState();
  const requests: RecordedRequest[] = [];
  const faults = createFaultRegistry();
  const router = createRouter(request => authenticateRequest(state, request));
  const changes = createEmitter<Schemas['Change']>();
  addAuthRoutes(router, state);
  addEventRoutes(router, changes);
  addAssignmentRoutes(router, state);
  addShiftRoutes(router, state);
  addMediaRoutes(router, state);
  addPickupRoutes(router, state);
  addIssueRoutes(router, state);
  addMessageRoutes(router, state);

  function addProperty(
    property: Schemas['Property'],
    readerIds: string[] = [],
  ): void {
    const existingIds = state.properties.get(property.id)?.readerIds ?? [];
    state.properties.set(property.id, {
      property,
      readerIds: [...existingIds, ...readerIds],
    });
  }

  return {
    async fetch(request) {
      const recordedRequest = await recordRequest(request);
      requests.push(recordedRequest);
      const handleRequest = () =>
        router.handleRequest(request, recordedRequest.body);
      const fault = faults.takeFault(recordedRequest);
      return fault ? applyFault(fault, handleRequest) : handleRequest();
    },
    state,
    requests,
    setRoute: router.setRoute,
    injectFault: faults.injectFault,
    clearFaults: faults.clearFaults,
    addUser(user, password = DEFAULT_PASSWORD) {
      state.accounts.set(user.id, { user, password, isActive: true });
    },
    deactivateUser(userId) {
      const account = state.accounts.get(userId);
      if (account) {
        account.isActive = false;
      }
    },
    addProperty,
    addAssignment(porterId, assignment) {
      state.assignments.set(assignment.id, { porterId, assignment });
      addProperty(assignment.property, [porterId]);
      for (const shift of assignment.shifts) {
        state.shifts.set(shift.id, { ...shift, porterId });
      }
    },
    createSession: userId => createSession(state, userId),
    expireAccessTokens() {
      state.sessions.forEach(session => session.accessTokens.clear());
    },
    endSessions: () => state.sessions.clear(),
    publishChange: changes.emit,
  };
}
