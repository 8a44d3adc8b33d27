import type { components, paths } from '../../src/types/openapi.generated';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The API paths that define `Method`. */
export type PathWithMethod<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

type RequestBody<Operation> = Operation extends {
  requestBody: JsonContent<infer Body>;
}
  ? Body
  : undefined;

type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> };
}
  ? Body
  : Response | void;

type PathParams<Operation> = Operation extends {
  parameters: { path: infer Params };
}
  ? Params
  : object;

export interface RouteContext<Operation> {
  request: Request;
  params: PathParams<Operation>;
  query: URLSearchParams;
  body: RequestBody<Operation>;
  /** Returns the caller. Throws a 401 refusal without a valid access token. */
  authenticate(): Schemas['CurrentUser'];
}

export type RouteHandler<Operation> = (
  context: RouteContext<Operation>,
) => ResponseBody<Operation> | Promise<ResponseBody<Operation>>;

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
  setRoute<Method extends HttpMethod, Path extends PathWithMethod<Method>>(
    method: Method,
    path: Path,
    handler: RouteHandler<paths[Path][Method]>,
  ): void;
  handleRequest(request: Request, body: unknown): Promise<Response>;
}

type UntypedHandler = (
  context: Omit<RouteContext<unknown>, 'body'> & { body: unknown },
) => unknown;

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
