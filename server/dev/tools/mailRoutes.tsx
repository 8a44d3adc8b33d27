import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { FakeSmtpServer } from './fakeSmtpServer.ts';
import { MailPage } from './MailPage.tsx';

function getItem<Item>(items: Item[], index: string): Item {
  const item = items[Number(index)];
  if (!item) {
    throw new HTTPException(404, { message: `no item has index ${index}` });
  }
  return item;
}

export function createMailRoutes({ mails }: FakeSmtpServer): Hono {
  const routes = new Hono();

  // Newest first. Browser tests poll this list.
  routes.get('/mail.json', context =>
    context.json(
      mails.toReversed().map(({ id, to, message }) => ({
        id,
        to,
        subject: message.subject,
        text: message.text,
        htmlPath: `/mail/${id}/html`,
        attachmentNames: message.attachments.map(({ filename }) => filename),
      })),
    ),
  );
  routes.get('/mail/:id?', context => {
    const selectedMail = mails[Number(context.req.param('id'))] ?? mails.at(-1);
    return context.html(<MailPage mails={mails} selectedMail={selectedMail} />);
  });
  // The parser has replaced each `cid:` reference with a data URL.
  routes.get('/mail/:id/html', context =>
    context.html(getItem(mails, context.req.param('id')).message.html || ''),
  );
  routes.get('/mail/:id/text', context =>
    context.text(getItem(mails, context.req.param('id')).message.text ?? ''),
  );
  routes.get('/mail/:id/attachments/:index', context => {
    const { id, index } = context.req.param();
    const attachment = getItem(getItem(mails, id).message.attachments, index);
    return context.body(new Uint8Array(attachment.content), 200, {
      'Content-Type': attachment.contentType,
    });
  });
  return routes;
}
