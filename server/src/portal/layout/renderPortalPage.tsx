import type { Child } from 'hono/jsx';
import type { EventTopic } from '../../domain/events.ts';
import { getCurrentUser } from '../../features/auth/service.ts';
import { listProperties } from '../../features/properties/service.ts';
import { Brand } from '../components/Brand.tsx';
import { HtmlDocument } from '../components/HtmlDocument.tsx';
import { getRelativeUrl, type PageContext } from '../http/requests.ts';
import { consumeToastMessage } from '../http/toasts.ts';
import type { Section } from '../paths.ts';
import { AccountMenu } from './AccountMenu.tsx';
import { loadBadgeCounts } from './badgeCounts.ts';
import { LiveRegion, LiveUpdateScripts } from './liveUpdates.tsx';
import { Navigation } from './Navigation.tsx';
import { PageHeading, type PageHeadingProps } from './PageHeading.tsx';
import { PropertySwitcher } from './PropertySwitcher.tsx';
import { Toasts } from './Toasts.tsx';

const SWITCHER_PROPERTY_COUNT = 8;
/** The topics of the data that the sidebar shows. */
const SIDEBAR_TOPICS: EventTopic[] = [
  'company',
  'issues',
  'messages',
  'properties',
  'users',
];

interface PortalPage extends PageHeadingProps {
  section?: Section;
  /** Topics that refresh the page, besides `SIDEBAR_TOPICS`. */
  topics?: EventTopic[];
  content: Child;
}

/** Responds with `page` inside the branded layout of a signed-in user. */
export async function renderPortalPage(
  context: PageContext,
  { content, section, topics = [], ...heading }: PortalPage,
): Promise<Response> {
  const { dependencies, actor } = context.var;
  const { property, title } = heading;
  const [user, properties, badgeCounts] = await Promise.all([
    getCurrentUser(dependencies, actor.userId),
    listProperties(dependencies, actor, { limit: SWITCHER_PROPERTY_COUNT }),
    property ? loadBadgeCounts(dependencies, actor, property.id) : undefined,
  ]);
  const documentTitle =
    property && property.name !== title ? `${title} · ${property.name}` : title;
  return context.html(
    <HtmlDocument
      title={documentTitle}
      company={user.company}
      head={<LiveUpdateScripts />}
    >
      <a class="button skip-link" href="#main">
        Skip to content
      </a>
      <LiveRegion
        pageUrl={getRelativeUrl(context)}
        propertyId={property?.id}
        topics={[...SIDEBAR_TOPICS, ...topics]}
      >
        <header class="sidebar">
          <Brand company={user.company} />
          <PropertySwitcher
            currentProperty={property}
            currentSection={section}
            properties={properties}
          />
          {property && (
            <Navigation
              propertyId={property.id}
              currentSection={section}
              badgeCounts={badgeCounts?.[property.id]}
            />
          )}
          <AccountMenu user={user} />
        </header>
        <main id="main" class="portal-main stack">
          <PageHeading {...heading} />
          {content}
        </main>
      </LiveRegion>
      <Toasts message={consumeToastMessage(context)} />
    </HtmlDocument>,
  );
}
