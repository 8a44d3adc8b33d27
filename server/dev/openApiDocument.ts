import { apiRoutes } from '../src/apiRoutes.ts';

export const OPENAPI_FILE_URL = new URL('../openapi.json', import.meta.url);

export function buildOpenApiJson(): string {
  const document = apiRoutes.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Nightround API', version: '1.0.0' },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
