import type { IncomingMessage } from 'node:http';
import { Busboy } from '@fastify/busboy';
import { z, type RouteConfig } from '@hono/zod-openapi';
import { ApiError } from '../errors.ts';
import { createSizeLimitError } from './bodyLimit.ts';
import { parseInput } from './validation.ts';

const MAX_FIELD_COUNT = 16;
const MAX_FIELD_BYTES = 4096;

type RequestBody = NonNullable<RouteConfig['requestBody']>;

export interface FileUpload<Fields> {
  content: Buffer;
  fileName: string;
  fields: Fields;
}

/**
 * Describes a multipart body with a `file` part and the text parts of `fieldsSchema`.
 * Pass it as `requestBody`, which Hono does not parse: `readFileUpload` is faster.
 */
export function describeFileUpload(fieldsSchema: z.ZodObject): RequestBody {
  const textParts = Object.keys(fieldsSchema.shape).map(
    name => [name, { type: 'string' }] as const,
  );
  return {
    required: true,
    content: {
      'multipart/form-data': {
        schema: {
          type: 'object',
          required: ['file'],
          properties: {
            file: { type: 'string', format: 'binary' },
            ...Object.fromEntries(textParts),
          },
        },
      },
    },
  };
}

function parseMultipartBody(
  request: IncomingMessage,
  contentType: string,
  maxBytes: number,
): Promise<FileUpload<Record<string, string>>> {
  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    const fields: Record<string, string> = {};
    let fileName: string | undefined;
    const parser = new Busboy({
      headers: { 'content-type': contentType },
      limits: {
        files: 1,
        fileSize: maxBytes,
        fields: MAX_FIELD_COUNT,
        fieldSize: MAX_FIELD_BYTES,
      },
      isPartAFile: partName => partName === 'file',
    });
    parser.on('field', (name, value) => (fields[name] = value));
    parser.on('file', (_partName, stream, partFileName = '') => {
      fileName = partFileName;
      stream.on('data', (chunk: Buffer) => chunks.push(chunk));
      stream.on('limit', () => reject(createSizeLimitError('file', maxBytes)));
      stream.on('error', reject);
    });
    parser.on('finish', () =>
      fileName === undefined
        ? reject(new Error('part "file" is required'))
        : resolve({ content: Buffer.concat(chunks), fileName, fields }),
    );
    parser.on('error', reject);
    request.on('error', reject);
    request.pipe(parser);
  });
}

/** Reads the body that `describeFileUpload` describes. Refuses as soon as `file` exceeds `maxBytes`. */
export async function readFileUpload<Fields>(
  request: IncomingMessage,
  fieldsSchema: z.ZodType<Fields>,
  maxBytes: number,
): Promise<FileUpload<Fields>> {
  const contentType = request.headers['content-type'];
  if (!contentType?.startsWith('multipart/form-data;')) {
    throw new ApiError(
      'unsupported_media_type',
      'Content-Type must be multipart/form-data with a boundary',
    );
  }
  const upload = await parseMultipartBody(request, contentType, maxBytes).catch(
    (error: Error) => {
      throw error instanceof ApiError
        ? error
        : new ApiError('invalid_request', `multipart body: ${error.message}`);
    },
  );
  return { ...upload, fields: parseInput(fieldsSchema, upload.fields) };
}
