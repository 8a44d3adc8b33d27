import type {
  ApiMethod,
  ApiPath,
  PathWithMethod,
  RequestBody,
  RequestParams,
  ResponseBody,
  Schemas,
} from '../../src/types/api';

interface RouteContext<Params, Body> {
  request: Request;
  params: Params extends { path: infer PathParams } ? PathParams : object;
  query: URLSearchParams;
  body: Body;
  /** Returns the caller. Throws a 401 refusal without a valid access token. */
  authenticate(): Schemas['CurrentUser'];
}

/** A route without a JSON body returns a `Response`, or nothing for status 204. */
type RouteResult<Body> = Body extends undefined ? Response | void : Body;

export type RouteHandler<Method extends ApiMethod, Path extends ApiPath> = (
  context: RouteContext<RequestParams<Method, Path>, RequestBody<Method, Path>>,
) =>
  | RouteResult<ResponseBody<Method, Path>>
  | Promise<RouteResult<ResponseBody<Method, Path>>>;

/** Thrown by a route handler to answer with the API's error body. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: Schemas['ErrorCode'];

  constructor(status: number, code: Schemas['ErrorCode'], message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function createErrorResponse(
  { status, code, message }: Refusal,
  headers?: Record<string, string>,
): Response {
  return Response.json({ code, message }, { status, headers });
}

export interface Router {
  /** Adds the handler of an API route, or replaces it. */
  setRoute<Method extends ApiMethod, Path extends PathWithMethod<Method>>(
    method: Method,
    path: Path,
    handler: RouteHandler<Method, Path>,
  ): void;
  handleRequest(request: Request, body: unknown): Promise<Response>;
}

type UntypedHandler = (context: RouteContext<unknown, unknown>) => unknown;

export function createRouter(
  authenticateRequest: (request: Request) => Schemas['CurrentUser'],
): Router {
  const handlersByPattern = new Map<string, UntypedHandler>();

  async function runHandler(request: Request, body: unknown): Promise<unknown> {
    const { pathname, searchParams } = new URL(request.url);
    const requestLine = `${request.method} ${pathname}`;
    for (const [pattern, handler] of handlersByPattern) {
      const match = requestLine.match(pattern);
      if (match) {
        return handler({
          request,
          params: { ...match.groups },
          query: searchParams,
          body,
          authenticate: () => authenticateRequest(request),
        });
      }
    }
    throw new Refusal(404, 'not_found', `${requestLine} has no handler`);
  }

  return {
    setRoute(method, path, handler) {
      const pathPattern = path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
      // Requests are not validated: the app builds them from the same generated types.
      handlersByPattern.set(
        `^${method.toUpperCase()} ${pathPattern}$`,
        handler as UntypedHandler,
      );
    },
    async handleRequest(request, body) {
      try {
        const responseBody = await runHandler(request, body);
        if (responseBody instanceof Response) {
          return responseBody;
        }
        return responseBody === undefined
          ? new Response(null, { status: 204 })
          : Response.json(responseBody);
      } catch (error) {
        if (error instanceof Refusal) {
          return createErrorResponse(error);
        }
        throw error;
      }
    },
  };
}
