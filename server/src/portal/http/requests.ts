import type { Context } from 'hono';
import type { z } from 'zod';
import { requireFound } from '../../errors.ts';
import type { Property } from '../../features/properties/schemas.ts';
import { getProperty } from '../../features/properties/service.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { idSchema } from '../../http/schemas.ts';
import { parseInput } from '../../http/validation.ts';
import { HOME_PATH } from '../paths.ts';

export type PageContext = Context<AppEnvironment>;

/** Parses the query string. A GET form submits an unset field as an empty value, which is dropped. */
export function parseQuery<Query>(
  context: Context,
  schema: z.ZodType<Query>,
): Query {
  const entries = Object.entries(context.req.query()).filter(
    ([, value]) => value !== '',
  );
  return parseInput(schema, Object.fromEntries(entries));
}

/** Returns the path's `:id`. Throws `not_found` when it is not a UUID. */
export function getIdParam(context: Context): string {
  const id = context.req.param('id');
  return requireFound(idSchema.safeParse(id).data, `id ${id}`);
}

/** Loads the property that the path's `:id` names, if the actor may read it. */
export function getPathProperty(context: PageContext): Promise<Property> {
  return getProperty(
    context.var.dependencies,
    context.var.actor,
    getIdParam(context),
  );
}

/** Returns the request's path and query. */
export function getRelativeUrl(context: Context): string {
  const { pathname, search } = new URL(context.req.url);
  return pathname + search;
}

export function isHtmxRequest(context: Context): boolean {
  return context.req.header('HX-Request') === 'true';
}

/** Returns `target` when it is a path of the portal, and the portal's home otherwise. */
export function sanitizeRedirectTarget(
  target: string | null | undefined,
): string {
  if (!target?.startsWith(`${HOME_PATH}/`)) {
    return HOME_PATH;
  }
  // Parsing resolves dot segments and backslashes as a browser does.
  const { pathname, search } = new URL(target, 'http://localhost');
  return pathname.startsWith(`${HOME_PATH}/`) ? pathname + search : HOME_PATH;
}
