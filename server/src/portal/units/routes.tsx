import { Hono } from 'hono';
import { arrowDown, chatbubblesOutline } from 'ionicons/icons';
import { MAX_NOTE_LENGTH } from '../../domain/limits.ts';
import { ApiError } from '../../errors.ts';
import { unitHistoryQuerySchema } from '../../features/archive/schemas.ts';
import { getUnit, listUnitHistory } from '../../features/archive/service.ts';
import { listIssues } from '../../features/issues/service.ts';
import { getProperty } from '../../features/properties/service.ts';
import { returnVisitInputSchema } from '../../features/returnVisits/schemas.ts';
import {
  listReturnVisits,
  requestReturnVisit,
  withdrawReturnVisit,
} from '../../features/returnVisits/service.ts';
import { formatBuildingLabel } from '../../formatting/labels.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { Icon } from '../components/Icon.tsx';
import { Notice } from '../components/Notice.tsx';
import { SectionCard } from '../components/SectionCard.tsx';
import { readFormFields } from '../http/forms.ts';
import {
  getIdParam,
  parseQuery,
  sanitizeRedirectTarget,
  type PageContext,
} from '../http/requests.ts';
import { redirectWithToast } from '../http/toasts.ts';
import { getIssueViewer, IssueRows } from '../issues/IssueRows.tsx';
import { renderPortalPage } from '../layout/renderPortalPage.tsx';
import { getPropertyPath, getUnitPath } from '../paths.ts';
import {
  MissedPickupForm,
  type MissedPickupFormState,
} from './MissedPickupForm.tsx';
import { ReturnVisitsCard } from './ReturnVisitsCard.tsx';
import { UnitHistory } from './UnitHistory.tsx';

const HISTORY_PAGE_SIZE = 7;
const RECENT_ITEM_COUNT = 5;

const historyQuerySchema = unitHistoryQuerySchema.omit({ limit: true });

async function renderUnitPage(
  context: PageContext,
  formState?: MissedPickupFormState,
): Promise<Response> {
  const { dependencies, actor } = context.var;
  const unit = await getUnit(dependencies, actor, getIdParam(context));
  const query = parseQuery(context, historyQuerySchema);
  const recentItemQuery = {
    propertyId: unit.propertyId,
    unitId: unit.id,
    limit: RECENT_ITEM_COUNT,
  };
  const [property, history, visits, issues] = await Promise.all([
    getProperty(dependencies, actor, unit.propertyId),
    listUnitHistory(dependencies, actor, unit.id, {
      ...query,
      limit: HISTORY_PAGE_SIZE,
    }),
    listReturnVisits(dependencies, actor, recentItemQuery),
    listIssues(dependencies, actor, recentItemQuery),
  ]);
  // A second request would replace the note of the actor's open one.
  const canRequestVisit =
    unit.active &&
    !visits.items.some(
      visit => visit.status === 'open' && visit.requesterId === actor.userId,
    );
  return renderPortalPage(context, {
    property,
    section: 'photos',
    title: `Unit ${unit.number}`,
    subtitle: `${property.name} · ${formatBuildingLabel(unit.buildingLabel)}`,
    topics: ['progress', 'returnVisits'],
    content: (
      <div class="columns">
        {canRequestVisit && (
          <p class="narrow-only">
            <a class="text-link" href="#missed-pickup-form">
              <Icon source={arrowDown} />
              Report a missed pickup
            </a>
          </p>
        )}
        <UnitHistory unit={unit} query={query} history={history} />
        <div class="stack">
          <ReturnVisitsCard
            visits={visits.items}
            timezone={unit.timezone}
            actor={actor}
          />
          {!unit.active && (
            <Notice tone="info">This unit is no longer serviced.</Notice>
          )}
          {(canRequestVisit || formState) && (
            <MissedPickupForm {...formState} />
          )}
          <a
            class="button"
            href={getPropertyPath(property.id, 'messages', {
              refUnitId: unit.id,
            })}
          >
            <Icon source={chatbubblesOutline} />
            Message about this unit
          </a>
          {issues.items.length > 0 && (
            <SectionCard
              title="Issues at this unit"
              viewAllUrl={getPropertyPath(property.id, 'issues', {
                unitId: unit.id,
              })}
            >
              <IssueRows
                issues={issues.items}
                viewer={getIssueViewer(context)}
              />
            </SectionCard>
          )}
        </div>
      </div>
    ),
  });
}

export const unitPageRoutes = new Hono<AppEnvironment>();

unitPageRoutes.get('/portal/units/:id', context => renderUnitPage(context));

unitPageRoutes.post('/portal/units/:id', async context => {
  const { dependencies, actor } = context.var;
  const unitId = getIdParam(context);
  const { note } = await readFormFields(context);
  const input = returnVisitInputSchema.safeParse({ unitId, note }).data;
  if (!input) {
    context.status(400);
    return renderUnitPage(context, {
      note,
      error: `Say what was missed, in at most ${MAX_NOTE_LENGTH} characters.`,
    });
  }
  try {
    await requestReturnVisit(dependencies, actor, input);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'unit_not_on_route')) {
      throw error;
    }
    context.status(422);
    return renderUnitPage(context, {
      note,
      error:
        'This unit isn’t on a route, so no porter would see the request. Send a message instead.',
    });
  }
  return redirectWithToast(
    context,
    getUnitPath(unitId),
    'Return visit requested',
  );
});

unitPageRoutes.post('/portal/return-visits/:id/withdraw', async context => {
  const { next } = await readFormFields(context);
  await withdrawReturnVisit(
    context.var.dependencies,
    context.var.actor,
    getIdParam(context),
  );
  return redirectWithToast(
    context,
    sanitizeRedirectTarget(next),
    'Request withdrawn',
  );
});
