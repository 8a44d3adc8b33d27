import { OpenAPIHono, type z } from '@hono/zod-openapi';
import type { AppEnvironment } from './environment.ts';
import { errorSchema } from './schemas.ts';
import { createValidationError } from './validation.ts';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

const errorResponses = {
  '4XX': {
    description: 'Refusal',
    content: { 'application/json': { schema: errorSchema } },
  },
};
type ErrorResponses = typeof errorResponses;

export const noContentResponses = {
  204: { description: 'Success' },
  ...errorResponses,
};

export function createRouter(): OpenAPIHono<AppEnvironment> {
  return new OpenAPIHono<AppEnvironment>({
    defaultHook: result => {
      if (!result.success) {
        throw createValidationError(result.error);
      }
    },
  });
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponses<Schema extends z.ZodType>(
  schema: Schema,
): { 200: JsonContent<Schema> & { description: string } } & ErrorResponses {
  return {
    200: {
      description: 'Success',
      content: { 'application/json': { schema } },
    },
    ...errorResponses,
  };
}

/** Describes a response that is not JSON, such as an image, a PDF or an event stream. */
export function describeFileResponses(
  contentType: string,
): { 200: { description: string } } & ErrorResponses {
  const response = {
    description: 'Success',
    content: {
      [contentType]: { schema: { type: 'string', format: 'binary' } },
    },
  };
  return { 200: response, ...errorResponses };
}
