import type { FC } from 'hono/jsx';
import type { OutboundSms } from '../../src/adapters/smsGateway.ts';
import { formatPhoneNumber } from '../../src/features/residents/phoneNumbers.ts';
import { ToolsLayout } from './ToolsLayout.tsx';

const MAX_SHOWN_MESSAGE_COUNT = 200;

interface SmsPageProps {
  /** Newest first. */
  messages: OutboundSms[];
  queuedCount: number;
  from: string | undefined;
  /** The outcome of the last reply. */
  result: string | undefined;
}

export const SmsPage: FC<SmsPageProps> = ({
  messages,
  queuedCount,
  from = messages[0]?.to,
  result,
}) => (
  <ToolsLayout title="SMS">
    <main class="sms">
      <form class="sms-card" method="post" action="/sms">
        <h1>Reply as a resident</h1>
        <p>Posts to the server's signed webhook. Try STOP, START or HELP.</p>
        <label>
          From <input name="from" type="tel" value={from} required />
        </label>
        <label>
          Text <input name="text" required />
        </label>
        <button class="button">Send reply</button>
        {result && <p role="status">{result}</p>}
      </form>
      <section class="sms-list">
        <h1>{messages.length > 0 ? 'Sent texts' : 'No texts yet'}</h1>
        <p>
          Waiting in the outbox: {queuedCount}. Notices leave only between 8 AM
          and 9 PM at the property. <a href="/sms">Check for new texts</a>
        </p>
        {messages.slice(0, MAX_SHOWN_MESSAGE_COUNT).map(({ to, text }) => (
          <article class="sms-card">
            <header>
              <strong>To {formatPhoneNumber(to)}</strong>
              <a href={`/sms?from=${encodeURIComponent(to)}`}>Reply</a>
            </header>
            {text}
          </article>
        ))}
      </section>
    </main>
  </ToolsLayout>
);
