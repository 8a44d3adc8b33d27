import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';
import {
  MAX_ATTACHED_PHOTO_COUNT,
  MAX_JSON_BODY_BYTES,
  MAX_PHOTO_BYTES,
} from '../../domain/limits.ts';
import { getPickupDetail, getUnit } from '../../features/archive/service.ts';
import { messageInputSchema } from '../../features/messages/schemas.ts';
import { listMessages, sendMessage } from '../../features/messages/service.ts';
import {
  getThread,
  markThreadRead,
} from '../../features/messages/threadService.ts';
import { createSizeLimitError } from '../../http/bodyLimit.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { parseInput } from '../../http/validation.ts';
import { normalizeLineBreaks } from '../http/forms.ts';
import {
  getPathProperty,
  parseQuery,
  type PageContext,
} from '../http/requests.ts';
import { renderPortalPage } from '../layout/renderPortalPage.tsx';
import { getPropertyPath } from '../paths.ts';
import { storeAttachments } from './attachments.ts';
import { Composer, type ComposerState } from './Composer.tsx';
import { Thread, type MessageReference } from './Thread.tsx';

const MAX_FORM_BYTES =
  MAX_ATTACHED_PHOTO_COUNT * MAX_PHOTO_BYTES + MAX_JSON_BODY_BYTES;

const referenceQuerySchema = z.object({
  refUnitId: idSchema.optional(),
  refPickupId: idSchema.optional(),
});
const formSchema = z.object({
  messageId: idSchema,
  body: z.string().transform(normalizeLineBreaks),
  photos: z.unknown().optional(),
});

const limitFormSize = bodyLimit({
  maxSize: MAX_FORM_BYTES,
  onError: () => {
    throw createSizeLimitError('message form', MAX_FORM_BYTES);
  },
});

/** Loads the unit or pickup that the query names for the next message. */
async function loadReference(
  context: PageContext,
): Promise<MessageReference | null> {
  const { dependencies, actor } = context.var;
  const { refUnitId, refPickupId } = parseQuery(context, referenceQuerySchema);
  if (refPickupId) {
    const refPickup = await getPickupDetail(dependencies, actor, refPickupId);
    return {
      refUnitId: refPickup.unit.id,
      refUnit: refPickup.unit,
      refPickupId,
      refPickup,
    };
  }
  if (refUnitId) {
    return {
      refUnitId,
      refUnit: await getUnit(dependencies, actor, refUnitId),
      refPickupId: null,
      refPickup: null,
    };
  }
  return null;
}

async function renderThreadPage(
  context: PageContext,
  composerState?: ComposerState,
): Promise<Response> {
  const { dependencies, actor } = context.var;
  const property = await getPathProperty(context);
  const query = parseQuery(context, pageQuerySchema);
  const [thread, messages, reference] = await Promise.all([
    getThread(dependencies, actor, property.id),
    listMessages(dependencies, actor, { ...query, propertyId: property.id }),
    loadReference(context),
  ]);
  await markThreadRead(
    dependencies,
    actor,
    property.id,
    messages.items[0]?.sequence ?? 0,
  );
  const path = getPropertyPath(property.id, 'messages');
  return renderPortalPage(context, {
    property,
    section: 'messages',
    title: 'Messages',
    content: (
      <div class="card thread-card">
        <Thread
          path={path}
          cursor={query.cursor}
          messages={messages}
          timezone={property.timezone}
          userId={actor.userId}
        />
        <Composer
          path={path}
          readers={thread.readers}
          reference={reference}
          {...composerState}
        />
      </div>
    ),
  });
}

export const messagePageRoutes = new Hono<AppEnvironment>();

messagePageRoutes.get('/portal/properties/:id/messages', context =>
  renderThreadPage(context),
);

messagePageRoutes.post(
  '/portal/properties/:id/messages',
  limitFormSize,
  async context => {
    const { dependencies, actor } = context.var;
    const property = await getPathProperty(context);
    // A malformed multipart body is refused like one without fields.
    const { messageId, body, photos } = parseInput(
      formSchema,
      await context.req.parseBody({ all: true }).catch(() => ({})),
    );
    const photoKeys = await storeAttachments(dependencies, actor, photos);
    const input = messageInputSchema.safeParse({
      ...parseQuery(context, referenceQuerySchema),
      id: messageId,
      propertyId: property.id,
      body,
      photoKeys,
      createdAt: dependencies.clock.now().toISOString(),
    }).data;
    if (!input) {
      context.status(400);
      return renderThreadPage(context, {
        body,
        invalidField: photoKeys ? 'body' : 'photos',
      });
    }
    await sendMessage(dependencies, actor, input);
    return context.redirect(
      `${getPropertyPath(property.id, 'messages')}#composer`,
      303,
    );
  },
);
