import { Hono } from 'hono';
import type { FC, PropsWithChildren } from 'hono/jsx';
import { z } from 'zod';
import type { EventTopic } from '../../domain/events.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { streamChanges } from '../../http/eventStream.ts';
import { idSchema } from '../../http/schemas.ts';
import { getAssetUrl } from '../http/assets.ts';
import { parseQuery } from '../http/requests.ts';
import { appendQuery, EVENT_STREAM_PATH } from '../paths.ts';

const HTMX_CONFIG = {
  history: false,
  includeIndicatorCSS: false,
  // A failed refresh leaves the page as it is.
  noSwap: [204, 304, '4xx', '5xx'],
  // The user, not the response, decides whether a <details> element is open.
  morphIgnore: ['data-htmx-powered', 'open'],
  sse: { reconnectMaxDelay: '10s' },
};

const streamQuerySchema = z.object({ propertyId: idSchema.optional() });

export const eventStreamRoutes = new Hono<AppEnvironment>();

// Sends one empty event for each changed topic, named after the topic.
eventStreamRoutes.get(EVENT_STREAM_PATH, context => {
  const { propertyId } = parseQuery(context, streamQuerySchema);
  return streamChanges(context, changes => {
    const topics = changes
      .filter(
        change =>
          !propertyId || !change.propertyId || change.propertyId === propertyId,
      )
      .map(change => change.topic);
    return [...new Set(topics)].map(topic => ({ event: topic, data: '' }));
  });
});

export const LiveUpdateScripts: FC = () => (
  <>
    <meta name="htmx-config" content={JSON.stringify(HTMX_CONFIG)} />
    <script defer src={getAssetUrl('portal.js')} />
  </>
);

interface LiveRegionProps {
  pageUrl: string;
  propertyId?: string;
  topics: EventTopic[];
}

/**
 * Requests `pageUrl` again when data of one of `topics` changes, and morphs the response into
 * the page. Morphing keeps focus, scroll position, checked boxes and typed text.
 */
export const LiveRegion: FC<PropsWithChildren<LiveRegionProps>> = ({
  pageUrl,
  propertyId,
  topics,
  children,
}) => {
  // `ping` follows every connection, which covers missed events, and its repetition updates
  // relative times. After a stream error, the refresh detects an ended session.
  const eventNames = [...topics, 'ping', 'htmx:sse:error'];
  return (
    <>
      {/* The extension reconnects by itself, unless the first connection fails. */}
      <div
        hidden
        hx-sse:connect={appendQuery(EVENT_STREAM_PATH, { propertyId })}
        hx-trigger="load, every 10s"
        hx-swap="none"
      />
      <div
        id="live-region"
        class="portal"
        hx-get={pageUrl}
        hx-trigger={eventNames
          .map(eventName => `${eventName} from:body throttle:1s`)
          .join(', ')}
        hx-target:inherited="#live-region"
        hx-select:inherited="#live-region"
        hx-swap:inherited="outerMorph swapEmpty:false"
      >
        {children}
      </div>
    </>
  );
};
