import { createRoute } from '@hono/zod-openapi';
import { MAX_UNIT_LIST_BYTES } from '../../domain/limits.ts';
import { requireRoles } from '../../http/authentication.ts';
import { describeFileUpload, readFileUpload } from '../../http/fileUpload.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { addedCountsSchema } from '../units/schemas.ts';
import {
  importInputSchema,
  importOptionsSchema,
  importPreviewSchema,
} from './schemas.ts';
import { importUnits, previewUnitImport } from './service.ts';

export const unitImportRoutes = createRouter();

unitImportRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/properties/{id}/unit-imports/preview',
    summary: 'Read the buildings and units of a CSV or XLSX file',
    description:
      'Stores nothing. Column indexes start at 0. An omitted option is detected.',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    requestBody: describeFileUpload(importOptionsSchema),
    responses: describeJsonResponses(importPreviewSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const { content, fields: options } = await readFileUpload(
      context.env.incoming,
      importOptionsSchema,
      MAX_UNIT_LIST_BYTES,
    );
    return context.json(
      await previewUnitImport(dependencies, actor, id, { content, options }),
      200,
    );
  },
);

unitImportRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/properties/{id}/unit-imports',
    summary: "Add a preview's buildings and units in one transaction",
    description: 'Buildings and units that exist are left as they are.',
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(importInputSchema),
    },
    responses: describeJsonResponses(addedCountsSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const { buildings } = context.req.valid('json');
    return context.json(
      await importUnits(dependencies, actor, id, buildings),
      200,
    );
  },
);
