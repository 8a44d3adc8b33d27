import { min } from 'date-fns';
import type { Dependencies } from '../../dependencies.ts';
import { selectContactsByPhone } from './contactQueries.ts';
import * as queries from './inboundQueries.ts';
import { parseSmsCommand } from './keywords.ts';
import { queueDirectMessage } from './outboxService.ts';
import type { InboundSms } from './schemas.ts';

/** Applies STOP, START or HELP once for each `id`. Any other text is ignored. */
export async function receiveSms(
  { database, clock, eventBus }: Dependencies,
  { id, from, text, receivedAt }: InboundSms,
): Promise<void> {
  const command = parseSmsCommand(text);
  if (!command) {
    return;
  }
  const now = clock.now();
  const contacts = await selectContactsByPhone(database, from);
  await database.transaction(async transaction => {
    if (!(await queries.insertReceipt(transaction, id, now))) {
      return;
    }
    if (command === 'help') {
      await queueDirectMessage(
        transaction,
        { kind: 'help', replyPhoneE164: from, contactId: contacts[0]?.id },
        now,
      );
    } else {
      await queries.upsertPreference(transaction, {
        phoneE164: from,
        optedOut: command === 'stop',
        // A time in the future would override later commands.
        changedAt: min([receivedAt ?? now, now]),
      });
    }
  });
  for (const { propertyId } of contacts) {
    eventBus.publish({ topic: 'residents', propertyId });
  }
}
