import type { Schemas } from '../../src/types/api';
import { Refusal } from './routing';

export interface Account {
  user: Schemas['CurrentUser'];
  password: string;
  isActive: boolean;
}

export interface Session {
  userId: string;
  accessTokens: Set<string>;
  refreshTokens: Set<string>;
}

export interface StoredAssignment {
  porterId: string;
  assignment: Schemas['Assignment'];
}

export interface StoredProperty {
  property: Schemas['Property'];
  /** The managers and porters who may read the property. */
  readerIds: string[];
}

export interface StoredPhoto {
  uploaderId: string;
  bytes: Uint8Array;
}

/** Every map is keyed by the id of its records. */
export interface ServerState {
  accounts: Map<string, Account>;
  sessions: Set<Session>;
  properties: Map<string, StoredProperty>;
  assignments: Map<string, StoredAssignment>;
  shifts: Map<string, Schemas['Shift']>;
  pickups: Map<string, Schemas['Pickup']>;
  photos: Map<string, StoredPhoto>;
  issues: Map<string, Schemas['Issue']>;
  messages: Map<string, Schemas['Message']>;
  heartbeats: (Schemas['HeartbeatInput'] & { shiftId: string })[];
}

export function createServerState(): ServerState {
  return {
    accounts: new Map(),
    sessions: new Set(),
    properties: new Map(),
    assignments: new Map(),
    shifts: new Map(),
    pickups: new Map(),
    photos: new Map(),
    issues: new Map(),
    messages: new Map(),
    heartbeats: [],
  };
}

export function getProperty(state: ServerState, id: string): StoredProperty {
  const stored = state.properties.get(id);
  if (!stored) {
    throw new Refusal(404, 'not_found', `property ${id} does not exist`);
  }
  return stored;
}

/** Returns the record of `porterId` with `id`, or refuses with 404. */
export function getOwnRecord<Owned extends { porterId: string }>(
  records: Map<string, Owned>,
  id: string,
  porterId: string,
): Owned {
  const record = records.get(id);
  if (record?.porterId !== porterId) {
    throw new Refusal(404, 'not_found', `record ${id} does not exist`);
  }
  return record;
}
