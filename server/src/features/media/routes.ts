import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';
import { createRoute } from '@hono/zod-openapi';
import { MAX_PHOTO_BYTES } from '../../domain/limits.ts';
import { ROLES } from '../../domain/roles.ts';
import { requireFound } from '../../errors.ts';
import { requireUploadRoles } from '../../http/authentication.ts';
import {
  DEVICE_HEADER_PARAMETERS,
  readDeviceInfo,
} from '../../http/deviceInfo.ts';
import { describeFileUpload, readFileUpload } from '../../http/fileUpload.ts';
import {
  createRouter,
  describeFileResponses,
  describeJsonResponses,
} from '../../http/router.ts';
import {
  photoKeySchema,
  photoUploadFieldsSchema,
  signedQuerySchema,
} from './schemas.ts';
import { isPhotoExpired, readPhoto, storePhoto } from './service.ts';
import { SIGNING_PERIOD_SECONDS, verifySignedUrl } from './signedUrls.ts';

const PLACEHOLDER_NAME = 'photo-expired.png';
const PLACEHOLDER_FILE_URL = new URL(
  `../../../assets/${PLACEHOLDER_NAME}`,
  import.meta.url,
);

export const mediaRoutes = createRouter();

mediaRoutes.get(
  `/media/${PLACEHOLDER_NAME}`,
  serveStatic({ path: fileURLToPath(PLACEHOLDER_FILE_URL) }),
);

mediaRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload a JPEG',
    description:
      '`id` is an optional UUID that makes the upload idempotent. `sha256` is an optional hexadecimal checksum.',
    ...requireUploadRoles(...ROLES),
    parameters: DEVICE_HEADER_PARAMETERS,
    requestBody: describeFileUpload(photoUploadFieldsSchema),
    responses: describeJsonResponses(photoKeySchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const device = readDeviceInfo(context.env.incoming.headers);
    const upload = await readFileUpload(
      context.env.incoming,
      photoUploadFieldsSchema,
      MAX_PHOTO_BYTES,
    );
    const photoKey = await storePhoto(dependencies, actor, upload, device);
    return context.json({ photoKey }, 200);
  },
);

mediaRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/media/{photoKey}',
    summary: 'Download a photo through a signed URL',
    description: 'Redirects to a placeholder image after the retention period.',
    request: { params: photoKeySchema, query: signedQuerySchema },
    responses: describeFileResponses('image/jpeg'),
  }),
  async context => {
    const { dependencies } = context.var;
    const { photoKey } = context.req.valid('param');
    const query = context.req.valid('query');
    verifySignedUrl(dependencies, photoKey, query);
    const jpeg = await readPhoto(dependencies, photoKey, query.size);
    if (!jpeg && (await isPhotoExpired(dependencies, photoKey))) {
      return context.redirect(PLACEHOLDER_NAME);
    }
    return context.body(requireFound(jpeg, `photo ${photoKey}`), 200, {
      'Content-Type': 'image/jpeg',
      'Cache-Control': `private, max-age=${SIGNING_PERIOD_SECONDS}, immutable`,
      'X-Content-Type-Options': 'nosniff',
    });
  },
);
