import type { Unsubscribe } from './subscription';

export interface StreamEvent {
  /** The SSE `event` field, or "message" when the server sent none. */
  type: string;
  data: string;
}

export interface EventStreamOptions {
  url: string;
  accessToken: string;
  /** Named event types to deliver in addition to "message". */
  eventTypes?: readonly string[];
  onOpen: () => void;
  onEvent: (event: StreamEvent) => void;
  /**
   * Called once when the stream fails or the server ends it, and never after unsubscribing.
   * `errorStatus` is the HTTP status of a refused connection, and null otherwise.
   */
  onClose: (errorStatus: number | null) => void;
}

/** Server-sent events. A closed connection stays closed: the caller reconnects. */
export interface EventStream {
  connect(options: EventStreamOptions): Unsubscribe;
}
