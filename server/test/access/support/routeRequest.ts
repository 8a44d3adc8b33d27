import { signWebhook } from '../../../src/features/residents/webhookSignature.ts';
import { buildUploadForm } from '../../support/photos.ts';
import type { TestClient, TestResponse } from '../../support/testClient.ts';
import type { TestServer } from '../../support/testServer.ts';

type Fields = Record<string, unknown>;

/** The values are `unknown`, so that a test can replace any of them with an invalid one. */
export interface RouteRequest {
  pathParameter?: unknown;
  query?: Fields;
  headers?: Fields;
  json?: unknown;
  /** Multipart when there is a `file`, and otherwise URL-encoded. */
  form?: Fields;
  file?: Uint8Array;
}

export interface RequestField {
  /** The keys from the request to `value`, such as ["json", "photoKeys", "0"]. */
  keys: string[];
  value: unknown;
}

const WEBHOOK_PATH = '/sms/inbound';
const CONTAINER_KEYS = ['query', 'headers', 'form'];

function listNestedFields({ keys, value }: RequestField): RequestField[] {
  if (
    typeof value !== 'object' ||
    value === null ||
    value instanceof Uint8Array
  ) {
    return [];
  }
  return Object.entries(value)
    .map(([key, child]) => ({ keys: [...keys, key], value: child }))
    .flatMap(field => [field, ...listNestedFields(field)]);
}

/** Returns every value of `request` at every depth. */
export function listFields(request: RouteRequest): RequestField[] {
  return Object.entries(request)
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => {
      const field = { keys: [key], value };
      const nestedFields = listNestedFields(field);
      return CONTAINER_KEYS.includes(key)
        ? nestedFields
        : [field, ...nestedFields];
    });
}

export function replaceField(
  request: RouteRequest,
  { keys, value }: RequestField,
): RouteRequest {
  const copy = structuredClone(request);
  const parent = keys
    .slice(0, -1)
    .reduce<object>((node, key) => Reflect.get(node, key), copy);
  Reflect.set(parent, String(keys.at(-1)), value);
  return copy;
}

/** Replaces lone surrogates as any HTTP client does outside JSON. */
function convertToText(value: unknown): string {
  const text =
    typeof value === 'string' ? value : JSON.stringify(value ?? null);
  return Buffer.from(text).toString();
}

function encodeFields(
  fields: Fields = {},
  encodeText: (text: string) => string = String,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, encodeText(convertToText(value))]),
  );
}

function buildBody({ json, form, file }: RouteRequest): unknown {
  if (file) {
    return buildUploadForm(Buffer.from(file), encodeFields(form));
  }
  return form ? new URLSearchParams(encodeFields(form)) : json;
}

/** Returns an open event stream as a response with an empty body. */
async function probeEventStream(
  client: TestClient,
  url: string,
): Promise<TestResponse> {
  const { ok, status, headers, body } = await client.fetch(url);
  await body?.cancel();
  return ok ? { status, headers, body: '' } : client.get(url);
}

/** `route` is a method and a path with at most one parameter: "GET /users/{id}" or "GET /r/:qrToken". */
export function sendRouteRequest(
  { config, clock }: TestServer,
  client: TestClient,
  route: string,
  request: RouteRequest,
): Promise<TestResponse> {
  const [method = '', pathPattern = ''] = route.split(' ');
  const path = pathPattern.replace(/\{\w+\}|:\w+/, () =>
    encodeURIComponent(convertToText(request.pathParameter)),
  );
  const url = `${path}?${new URLSearchParams(encodeFields(request.query)).toString()}`;
  if (path.endsWith('/events')) {
    return probeEventStream(client, url);
  }
  const headers =
    path === WEBHOOK_PATH
      ? signWebhook(
          config.smsWebhookSecret ?? '',
          JSON.stringify(request.json),
          clock.now(),
        )
      : encodeFields(request.headers, encodeURI);
  return client.withHeaders(headers).request(method, url, buildBody(request));
}
