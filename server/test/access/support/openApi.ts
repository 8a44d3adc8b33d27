import { readFileSync } from 'node:fs';
import { Ajv2020 } from 'ajv/dist/2020.js';
import type { TestResponse } from '../../support/testClient.ts';

type ResponseContent = Record<string, { schema: object }>;

interface Operation {
  responses: Record<string, { content?: ResponseContent }>;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, object> };
}

function closeSchema(schema: object): object {
  return { ...schema, unevaluatedProperties: false };
}

/** A `JSON.parse` reviver that forbids undeclared fields wherever a schema describes a value. */
function forbidUndeclaredFields(
  key: string,
  value: {
    type?: unknown;
    items?: object;
    properties?: Record<string, object>;
  } | null,
): unknown {
  const types = [value?.type].flat();
  if (types.includes('array') && value?.items) {
    value.items = closeSchema(value.items);
  }
  if (types.includes('object') && value?.properties) {
    for (const [name, schema] of Object.entries(value.properties)) {
      value.properties[name] = closeSchema(schema);
    }
  }
  return key === 'schema' && value ? closeSchema(value) : value;
}

const document: OpenApiDocument = JSON.parse(
  readFileSync(
    new URL('../../../openapi.json', import.meta.url),
    'utf8',
  ).replaceAll('#/components/schemas/', ''),
  forbidUndeclaredFields,
);

const ajv = new Ajv2020({
  schemas: document.components.schemas,
  strict: false,
  validateFormats: false,
});

const operationsByRoute = new Map(
  Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(
      ([method, operation]): [string, Operation] => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ],
    ),
  ),
);

/** Every route of openapi.json, such as "GET /properties/{id}". */
export const OPENAPI_ROUTES = [...operationsByRoute.keys()];

/** Returns how `response` differs from what openapi.json declares for `route`. */
export function listSchemaErrors(
  route: string,
  { status, headers, body }: TestResponse,
): unknown[] {
  const responses = operationsByRoute.get(route)?.responses ?? {};
  const declaredResponse =
    responses[status] ?? responses[`${Math.floor(status / 100)}XX`];
  if (!declaredResponse) {
    return [`status ${status} is not declared`];
  }
  if (!declaredResponse.content) {
    return body === '' ? [] : [`status ${status} declares no body`];
  }
  const [contentType = ''] = headers.get('Content-Type')?.split(';') ?? [];
  const schema = declaredResponse.content[contentType]?.schema;
  if (!schema) {
    return [`Content-Type "${contentType}" is not declared`];
  }
  return ajv.validate(schema, body) ? [] : (ajv.errors ?? []);
}
