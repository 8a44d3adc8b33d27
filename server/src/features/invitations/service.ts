import { addDays } from 'date-fns';
import type { Config } from '../../config.ts';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { INVITATION_LIFETIME_DAYS } from '../../domain/accounts.ts';
import { sendBrandedMail } from '../../emails/brandedMail.tsx';
import { ApiError, requireFound } from '../../errors.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { Actor } from '../auth/actor.ts';
import { findUserByEmail } from '../auth/queries.ts';
import { generateLinkToken } from '../auth/randomTokens.ts';
import type { SingleUseLink } from '../auth/schemas.ts';
import { insertCompany, lockCompany } from '../company/queries.ts';
import { assertKnownTimezone, getCompany } from '../company/service.ts';
import { personSortKeySchema } from '../users/schemas.ts';
import { assertManageableProperties } from '../users/service.ts';
import { buildInvitationMail } from './invitationMail.ts';
import * as queries from './queries.ts';
import {
  invitationMailJob,
  type Invitation,
  type InvitationInput,
  type InvitationQuery,
} from './schemas.ts';

export const INVITATION_PAGE_PATH = '/portal/invitations';

function getExpiry(now: Date): Date {
  return addDays(now, INVITATION_LIFETIME_DAYS);
}

function serializeInvitation(
  { id, email, displayName, role, expiresAt }: queries.InvitationRow,
  now: Date,
): Invitation {
  return {
    id,
    email,
    displayName,
    role,
    expiresAt,
    isExpired: expiresAt <= now,
  };
}

export async function listInvitations(
  { database, clock }: Dependencies,
  { companyId }: Actor,
  query: InvitationQuery,
): Promise<Page<Invitation>> {
  const rows = await queries.selectInvitations(database, {
    ...query,
    companyId,
    after: decodeCursor(query.cursor, personSortKeySchema),
    limit: query.limit + 1,
  });
  const invitations = rows.map(row => serializeInvitation(row, clock.now()));
  return buildPage(invitations, query.limit, ({ displayName, id }) => ({
    displayName,
    id,
  }));
}

async function storeInvitation(
  transaction: Executor,
  input: InvitationInput & { companyId: string },
  now: Date,
): Promise<queries.InvitationRow> {
  await lockCompany(transaction, input.companyId);
  if (await findUserByEmail(transaction, input.email)) {
    throw new ApiError('email_in_use', 'email belongs to an existing user');
  }
  await assertManageableProperties(transaction, input, input.propertyIds);
  return queries.replaceInvitation(transaction, {
    ...input,
    expiresAt: getExpiry(now),
  });
}

async function createLink(
  executor: Executor,
  config: Config,
  { id: invitationId, expiresAt }: queries.InvitationRow,
  issuerId?: string,
): Promise<SingleUseLink> {
  const { tokenHash, url } = generateLinkToken(config, INVITATION_PAGE_PATH);
  await queries.insertInvitationToken(executor, {
    tokenHash,
    invitationId,
    issuerId,
    expiresAt,
  });
  return { url, expiresAt };
}

/** Restarts the lifetime of an invitation. Earlier links keep their own expiry. */
async function renewInvitation(
  transaction: Executor,
  { companyId }: Actor,
  id: string,
  now: Date,
): Promise<queries.InvitationRow> {
  return requireFound(
    await queries.updateExpiry(transaction, { id, companyId }, getExpiry(now)),
    `invitation ${id}`,
  );
}

export async function createInvitation(
  { database, clock, eventBus }: Dependencies,
  { companyId }: Actor,
  input: InvitationInput,
): Promise<Invitation> {
  const invitation = await database.transaction(async transaction => {
    const row = await storeInvitation(
      transaction,
      { ...input, companyId },
      clock.now(),
    );
    await enqueueJob(transaction, invitationMailJob, { invitationId: row.id });
    return row;
  });
  eventBus.publish({ topic: 'users', companyId });
  return serializeInvitation(invitation, clock.now());
}

/** Creates a company and returns the invitation link of its first admin. */
export function createCompanyWithInvitation(
  { database, config, clock }: Dependencies,
  company: { name: string; timezone: string },
  admin: Pick<InvitationInput, 'email' | 'displayName'>,
): Promise<SingleUseLink> {
  return database.transaction(async transaction => {
    await assertKnownTimezone(transaction, company.timezone);
    const companyId = await insertCompany(transaction, company);
    const invitation = await storeInvitation(
      transaction,
      { ...admin, companyId, role: 'admin', propertyIds: [], language: 'en' },
      clock.now(),
    );
    return createLink(transaction, config, invitation);
  });
}

export async function resendInvitation(
  { database, clock, eventBus }: Dependencies,
  actor: Actor,
  invitationId: string,
): Promise<void> {
  await database.transaction(async transaction => {
    await renewInvitation(transaction, actor, invitationId, clock.now());
    await enqueueJob(transaction, invitationMailJob, { invitationId });
  });
  eventBus.publish({ topic: 'users', companyId: actor.companyId });
}

export async function issueInvitationLink(
  { database, config, clock, eventBus }: Dependencies,
  actor: Actor,
  invitationId: string,
): Promise<SingleUseLink> {
  const link = await database.transaction(async transaction => {
    const invitation = await renewInvitation(
      transaction,
      actor,
      invitationId,
      clock.now(),
    );
    return createLink(transaction, config, invitation, actor.userId);
  });
  eventBus.publish({ topic: 'users', companyId: actor.companyId });
  return link;
}

export async function revokeInvitation(
  { database, eventBus }: Dependencies,
  { companyId }: Actor,
  id: string,
): Promise<void> {
  requireFound(
    await queries.deleteInvitation(database, { id, companyId }),
    `invitation ${id}`,
  );
  eventBus.publish({ topic: 'users', companyId });
}

/** Generates the token here, so that the job payload does not contain it. */
export async function sendInvitationMail(
  dependencies: Dependencies,
  { invitationId }: { invitationId: string },
): Promise<void> {
  const { database, config } = dependencies;
  const invitation = await queries.findInvitation(database, invitationId);
  if (!invitation) {
    return;
  }
  const company = await getCompany(dependencies, invitation.companyId);
  const { url } = await createLink(database, config, invitation);
  await sendBrandedMail(
    dependencies,
    company.id,
    buildInvitationMail(invitation, company.name, url),
  );
}
