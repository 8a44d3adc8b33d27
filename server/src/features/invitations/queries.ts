import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  invitations,
  invitationTokens,
} from '../../database/schema/accounts.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';
import {
  getPersonSortColumns,
  isMatchingPerson,
  type PersonFilter,
} from '../users/queries.ts';

export type InvitationRow = typeof invitations.$inferSelect;

export function selectInvitations(
  executor: Executor,
  filter: PersonFilter,
): Promise<InvitationRow[]> {
  return executor
    .select()
    .from(invitations)
    .where(isMatchingPerson(invitations, filter))
    .orderBy(getPersonSortColumns(invitations))
    .limit(filter.limit);
}

export async function findInvitation(
  executor: Executor,
  invitationId: string,
): Promise<InvitationRow | undefined> {
  const [invitation] = await executor
    .select()
    .from(invitations)
    .where(eq(invitations.id, invitationId));
  return invitation;
}

/** Returns the invitation of an unexpired token. */
export async function findTokenInvitation(
  executor: Executor,
  tokenHash: string,
  now: Date,
): Promise<InvitationRow | undefined> {
  const [invitation] = await executor
    .select(getTableColumns(invitations))
    .from(invitationTokens)
    .innerJoin(invitations, eq(invitations.id, invitationTokens.invitationId))
    .where(
      and(
        eq(invitationTokens.tokenHash, tokenHash),
        gt(invitationTokens.expiresAt, now),
      ),
    );
  return invitation;
}

/** Deletes the company's earlier invitation for that email, so that its links cannot grant the new role. */
export async function replaceInvitation(
  transaction: Executor,
  values: typeof invitations.$inferInsert,
): Promise<InvitationRow> {
  await transaction
    .delete(invitations)
    .where(
      and(
        eq(invitations.companyId, values.companyId),
        eq(invitations.email, values.email),
      ),
    );
  return getSingleRow(
    await transaction.insert(invitations).values(values).returning(),
  );
}

type InvitationKey = Pick<InvitationRow, 'id' | 'companyId'>;

function hasKey({ id, companyId }: InvitationKey) {
  return and(eq(invitations.id, id), eq(invitations.companyId, companyId));
}

export async function updateExpiry(
  executor: Executor,
  key: InvitationKey,
  expiresAt: Date,
): Promise<InvitationRow | undefined> {
  const [invitation] = await executor
    .update(invitations)
    .set({ expiresAt })
    .where(hasKey(key))
    .returning();
  return invitation;
}

export async function deleteInvitation(
  executor: Executor,
  key: InvitationKey,
): Promise<InvitationRow | undefined> {
  const [invitation] = await executor
    .delete(invitations)
    .where(hasKey(key))
    .returning();
  return invitation;
}

export async function insertInvitationToken(
  executor: Executor,
  token: typeof invitationTokens.$inferInsert,
): Promise<void> {
  await executor.insert(invitationTokens).values(token);
}
