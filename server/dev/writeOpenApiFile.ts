import { writeFile } from 'node:fs/promises';
import { buildOpenApiJson, OPENAPI_FILE_URL } from './openApiDocument.ts';

await writeFile(OPENAPI_FILE_URL, buildOpenApiJson());
