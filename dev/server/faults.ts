import type { Schemas } from '../../src/types/api';
import { createErrorResponse, Refusal } from './routing';

export interface RecordedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Headers;
  /** The parsed JSON body; empty for any other request. */
  body: Record<string, unknown>;
}

export type Fault =
  /** The request fails before it reaches the server. */
  | { type: 'drop_request' }
  /** The request neither reaches the server nor fails. */
  | { type: 'hang' }
  /** The server handles the request, then the connection fails. */
  | { type: 'lose_response' }
  /** The server handles the request at once, and the response arrives `delayMs` later. */
  | { type: 'delay'; delayMs: number }
  /** A captive portal answers 200 with HTML. */
  | { type: 'captive_portal' }
  | {
      type: 'refuse';
      status: number;
      code: Schemas['ErrorCode'];
      message?: string;
      retryAfterSeconds?: number;
    };

/** Selects the requests that a fault applies to. The default is every request. */
export interface FaultScope {
  path?: string;
  matches?: (request: RecordedRequest) => boolean;
  /** The fault ends after this many requests. */
  count?: number;
}

export async function applyFault(
  fault: Fault,
  handleRequest: () => Promise<Response>,
): Promise<Response> {
  switch (fault.type) {
    case 'drop_request':
      throw new TypeError('Network request failed');
    case 'hang':
      return new Promise(() => {});
    case 'lose_response':
      await handleRequest();
      throw new TypeError('Network request failed');
    case 'delay': {
      const response = await handleRequest();
      await new Promise<void>(resolve => setTimeout(resolve, fault.delayMs));
      return response;
    }
    case 'captive_portal':
      return new Response('<html><body>Accept the Wi-Fi terms</body></html>', {
        headers: { 'content-type': 'text/html' },
      });
    case 'refuse': {
      const { status, code, message = `injected ${code}` } = fault;
      return createErrorResponse(
        new Refusal(status, code, message),
        fault.retryAfterSeconds === undefined
          ? {}
          : { 'retry-after': String(fault.retryAfterSeconds) },
      );
    }
  }
}

export interface FaultRegistry {
  injectFault(fault: Fault, scope?: FaultScope): void;
  clearFaults(): void;
  /** Returns the earliest injected fault that applies to `request`, and counts the use. */
  takeFault(request: RecordedRequest): Fault | undefined;
}

export function createFaultRegistry(): FaultRegistry {
  let entries: (FaultScope & { fault: Fault; count: number })[] = [];
  return {
    injectFault(fault, scope) {
      entries.push({ ...scope, fault, count: scope?.count ?? Infinity });
    },
    clearFaults() {
      entries = [];
    },
    takeFault(request) {
      const entry = entries.find(
        ({ count, path = request.path, matches = () => true }) =>
          count > 0 && path === request.path && matches(request),
      );
      if (entry) {
        entry.count -= 1;
      }
      return entry?.fault;
    },
  };
}
