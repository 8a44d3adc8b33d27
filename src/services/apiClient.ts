import createClient, {
  createFinalURL,
  createQuerySerializer,
  defaultPathSerializer,
  type Client,
} from 'openapi-fetch';

import type { AppDependencies } from '../adapters/appDependencies';
import type { UploadRequest } from '../adapters/httpTransport';
import type { PathWithMethod, RequestParams, ResponseBody } from '../types/api';
import type { paths } from '../types/openapi.generated';
import { ConnectionError } from './apiErrors';
import { buildHeaders, sendRequest, sendUpload } from './apiTransport';

/** Each method rejects with an error of `apiErrors.ts` unless the API reports success. */
export type JsonClient = Pick<
  Client<paths>,
  'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
>;

/** Calls `send` with an access token, and once more with a new token if the first has expired. */
export type AuthorizeRequest = <Result>(
  send: (accessToken: string) => Promise<Result>,
) => Promise<Result>;

interface UrlParams {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
}

interface UploadOptions<Params> extends Pick<
  UploadRequest,
  'file' | 'fields' | 'signal'
> {
  params?: Params & UrlParams;
}

interface ShareOptions<Params> {
  params?: Params & UrlParams;
  fileName: string;
  mimeType: string;
}

/** The client of one session. After that session ends it sends nothing. */
export interface ApiClient extends JsonClient {
  /** Posts `file` and `fields` as a multipart body, and returns the response body. */
  uploadFile<Path extends PathWithMethod<'post'>>(
    path: Path,
    options: UploadOptions<RequestParams<'post', Path>>,
  ): Promise<ResponseBody<'post', Path>>;
  /** Downloads the response body and opens the system share sheet with it. */
  shareFile<Path extends PathWithMethod<'get'>>(
    path: Path,
    options: ShareOptions<RequestParams<'get', Path>>,
  ): Promise<void>;
}

/** Returns the body of a response: `readData(api.GET('/me'))`. */
export async function readData<Data>(
  request: Promise<{ data?: Data }>,
): Promise<Data> {
  const { data } = await request;
  if (data === undefined) {
    throw new ConnectionError('unexpected_response', 'the body is empty');
  }
  return data;
}

/** Returns a client for the routes that need no session. */
export function createPublicClient(dependencies: AppDependencies): JsonClient {
  return createClient<paths>({
    baseUrl: dependencies.apiUrl,
    fetch: request => sendRequest(dependencies, request, null),
  });
}

export function createApiClient(
  dependencies: AppDependencies,
  authorizeRequest: AuthorizeRequest,
): ApiClient {
  const { apiUrl: baseUrl, http, sharing } = dependencies;
  const client = createClient<paths>({ baseUrl, fetch: sendAuthorizedRequest });

  function sendAuthorizedRequest(request: Request): Promise<Response> {
    return authorizeRequest(accessToken =>
      sendRequest(dependencies, request, accessToken),
    );
  }

  function buildUrl(path: string, params: UrlParams = {}): string {
    return createFinalURL(path, {
      baseUrl,
      params,
      querySerializer: createQuerySerializer(),
      pathSerializer: defaultPathSerializer,
    });
  }

  return {
    ...client,

    async uploadFile(path, { params, ...upload }) {
      const url = buildUrl(path, params);
      const response = await authorizeRequest(accessToken =>
        sendUpload(dependencies, { ...upload, url }, accessToken),
      );
      return response.json();
    },

    async shareFile(path, { params, fileName, mimeType }) {
      // A download exposes only its status. This request detects a captive portal and renews the token.
      await client.GET('/me');
      const url = buildUrl(path, params);
      const { status, file } = await authorizeRequest(accessToken =>
        http.downloadFile({
          url,
          headers: buildHeaders(dependencies, accessToken),
          fileName,
          mimeType,
        }),
      );
      if (!file) {
        // Repeating the request throws the ApiError of the response body.
        await sendAuthorizedRequest(new Request(url));
        throw new ConnectionError(
          'unexpected_response',
          `the download of ${path} returned status ${status}`,
        );
      }
      await sharing.shareFile(file);
    },
  };
}
