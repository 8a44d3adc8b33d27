import { createRoute } from '@hono/zod-openapi';
import { MAX_LOGO_BYTES } from '../../domain/limits.ts';
import { requireFound } from '../../errors.ts';
import { requireRoles } from '../../http/authentication.ts';
import { describeFileUpload, readFileUpload } from '../../http/fileUpload.ts';
import {
  createRouter,
  describeFileResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../http/router.ts';
import {
  brandColorsSchema,
  companySchema,
  companySettingsSchema,
  logoParamsSchema,
  logoUploadFieldsSchema,
} from './schemas.ts';
import {
  readLogo,
  removeLogo,
  storeLogo,
  updateBrandColors,
  updateCompanySettings,
} from './service.ts';

export const companyRoutes = createRouter();

companyRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/company/settings',
    summary: "Set the company's name, time zone and report time",
    ...requireRoles('admin'),
    request: { body: describeJsonBody(companySettingsSchema) },
    responses: describeJsonResponses(companySchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const settings = context.req.valid('json');
    return context.json(
      await updateCompanySettings(dependencies, actor, settings),
      200,
    );
  },
);

companyRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/company/branding',
    summary: "Set the company's colors",
    description:
      'A color below 4.5:1 against the dark background is refused with `low_contrast`.',
    ...requireRoles('admin'),
    request: { body: describeJsonBody(brandColorsSchema) },
    responses: describeJsonResponses(companySchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const colors = context.req.valid('json');
    return context.json(
      await updateBrandColors(dependencies, actor, colors),
      200,
    );
  },
);

companyRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/company/logo',
    summary: "Replace the company's logo with a PNG, JPEG or WebP image",
    ...requireRoles('admin'),
    requestBody: describeFileUpload(logoUploadFieldsSchema),
    responses: describeJsonResponses(companySchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { content } = await readFileUpload(
      context.env.incoming,
      logoUploadFieldsSchema,
      MAX_LOGO_BYTES,
    );
    return context.json(await storeLogo(dependencies, actor, content), 200);
  },
);

companyRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/company/logo',
    summary: "Remove the company's logo",
    ...requireRoles('admin'),
    responses: describeJsonResponses(companySchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    return context.json(await removeLogo(dependencies, actor), 200);
  },
);

companyRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/logos/{logoId}',
    summary: 'Download a logo',
    request: { params: logoParamsSchema },
    responses: describeFileResponses('image/png'),
  }),
  async context => {
    const { logoId } = context.req.valid('param');
    const png = await readLogo(context.var.dependencies, logoId);
    return context.body(requireFound(png, `logo ${logoId}`), 200, {
      'Content-Type': 'image/png',
      'Cache-Control': 'public, max-age=31536000, immutable',
      'X-Content-Type-Options': 'nosniff',
    });
  },
);
