import type { FC } from 'hono/jsx';
import type { ReceivedMail } from './fakeSmtpServer.ts';
import { ToolsLayout } from './ToolsLayout.tsx';

const MailViewer: FC<{ mail: ReceivedMail }> = ({
  mail: { id, to, message },
}) => (
  <article class="mail">
    <header>
      <h1>{message.subject}</h1>
      <p>
        From {message.from?.text} to {to}
      </p>
      <div class="mail-parts">
        <a href={`/mail/${id}/html`} target="mail-body">
          HTML
        </a>
        <a href={`/mail/${id}/text`} target="mail-body">
          Text
        </a>
        {message.attachments.map(({ filename }, index) => (
          <a href={`/mail/${id}/attachments/${index}`} target="_blank">
            {filename}
          </a>
        ))}
      </div>
    </header>
    <iframe
      name="mail-body"
      title="Mail body"
      src={`/mail/${id}/html`}
      sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
    />
  </article>
);

export const MailPage: FC<{
  mails: ReceivedMail[];
  selectedMail: ReceivedMail | undefined;
}> = ({ mails, selectedMail }) => (
  <ToolsLayout title="Mail">
    {selectedMail ? (
      <main class="mailbox">
        <nav class="mail-list" aria-label="Received mail">
          <a class="refresh" href="/mail">
            Check for new mail
          </a>
          {mails.toReversed().map(({ id, to, message }) => (
            <a
              href={`/mail/${id}`}
              aria-current={id === selectedMail.id ? 'page' : undefined}
            >
              <strong>{message.subject}</strong>
              <span>
                {to} · {message.date?.toLocaleTimeString('en-US')}
              </span>
            </a>
          ))}
        </nav>
        <MailViewer mail={selectedMail} />
      </main>
    ) : (
      <main class="empty">
        <h1>No mail yet</h1>
        <p>
          Every email that the server sends arrives here. Report an issue as a
          porter to get the first one.
        </p>
        <a class="button" href="/mail">
          Check for new mail
        </a>
      </main>
    )}
  </ToolsLayout>
);
