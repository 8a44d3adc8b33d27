import type { components, paths } from './openapi.generated';

export type Schemas = components['schemas'];

export type ApiPath = keyof paths;
export type ApiMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that define `Method`. */
export type PathWithMethod<Method extends ApiMethod> = {
  [Path in ApiPath]: paths[Path][Method] extends object ? Path : never;
}[ApiPath];

type JsonContent<Body> = { content: { 'application/json': Body } };

export type RequestBody<
  Method extends ApiMethod,
  Path extends ApiPath,
> = paths[Path][Method] extends { requestBody: JsonContent<infer Body> }
  ? Body
  : undefined;

/** The JSON body of a successful response, or undefined for a route that returns none. */
export type ResponseBody<
  Method extends ApiMethod,
  Path extends ApiPath,
> = paths[Path][Method] extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : undefined;

/** The `path` and `query` parameters of a route. */
export type RequestParams<
  Method extends ApiMethod,
  Path extends ApiPath,
> = paths[Path][Method] extends { parameters: infer Params } ? Params : never;

export type Assignment = Schemas['Assignment'];
export type AssignmentBuilding = Schemas['AssignmentBuilding'];
export type AssignmentUnit = Schemas['AssignmentUnit'];
export type Company = Schemas['Company'];
export type Credentials = RequestBody<'post', '/auth/login'>;
export type CurrentUser = Schemas['CurrentUser'];
export type ErrorCode = Schemas['ErrorCode'];
export type Photo = Schemas['Photo'];
export type Property = Schemas['Property'];
export type Shift = Schemas['Shift'];
