import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Executor } from '../../src/database/connection.ts';
import { photos } from '../../src/database/schema/photos.ts';
import { pickups } from '../../src/database/schema/pickups.ts';
import {
  buildings,
  properties,
  units,
} from '../../src/database/schema/properties.ts';
import { getSingleRow } from '../../src/database/sqlHelpers.ts';
import { appendMessage } from '../../src/features/messages/queries.ts';
import { advanceReadPosition } from '../../src/features/messages/threadQueries.ts';
import type { SeededCompany } from './seedCompany.ts';

interface MessageSample {
  senderEmail: string;
  ageMinutes: number;
  body: string;
  /** Links the latest collected pickup of this unit in the first building. */
  unitNumber?: string;
  /** A photo that another seed has stored. */
  storageKey?: string;
}

const ALEX = 'alex@summitvalet.example';
const LUIS = 'luis@summitvalet.example';
const DANA = 'dana@summitvalet.example';
const MORGAN = 'morgan@aldercreek.example';
const PRIYA = 'priya@harborpoint.example';
const THUY = 'thuy@trinityliving.example';

const SAMPLES_BY_PROPERTY: Record<string, MessageSample[]> = {
  'Alder Creek': [
    {
      senderEmail: MORGAN,
      ageMinutes: 2090,
      body: 'The resident in 204, Building 1 says their trash was missed. Can you check?',
    },
    {
      senderEmail: ALEX,
      ageMinutes: 2078,
      body: 'We collected it. Here is the record, with the photo.',
      unitNumber: '204',
    },
    {
      senderEmail: MORGAN,
      ageMinutes: 2061,
      body: 'Thanks! They put a second bag out afterward.',
    },
    {
      senderEmail: LUIS,
      ageMinutes: 1425,
      body: 'Moving boxes again in Building 2. I flattened what I could.',
      storageKey: 'seed/boxes_not_flattened-0.jpg',
    },
    {
      senderEmail: MORGAN,
      ageMinutes: 215,
      body: 'The east gate is being repaired. Please use the main entrance tonight.',
    },
  ],
  'Harbor Point': [
    {
      senderEmail: PRIYA,
      ageMinutes: 320,
      body: 'Three move-ins in Building 5 today, so expect extra cardboard.',
    },
    {
      senderEmail: ALEX,
      ageMinutes: 301,
      body: 'Thanks for the heads-up. Dana will bring the big cart.',
    },
    {
      senderEmail: DANA,
      ageMinutes: 14,
      body: 'The compactor is almost full.',
    },
    {
      senderEmail: DANA,
      ageMinutes: 13,
      body: "I'll use the overflow dumpster for the last building.",
    },
  ],
  Stonegate: [
    {
      senderEmail: THUY,
      ageMinutes: 4660,
      body: 'Will you run on the next holiday? Residents are asking.',
    },
    { senderEmail: ALEX, ageMinutes: 4625, body: 'Yes, at the usual time.' },
  ],
};

async function findLinkedPickup(
  transaction: Executor,
  propertyId: string,
  unitNumber: string,
  createdAt: Date,
) {
  const [link] = await transaction
    .select({ refPickupId: pickups.id, refUnitId: pickups.unitId })
    .from(pickups)
    .innerJoin(units, eq(units.id, pickups.unitId))
    .innerJoin(buildings, eq(buildings.id, units.buildingId))
    .where(
      and(
        eq(buildings.propertyId, propertyId),
        eq(buildings.sortOrder, 0),
        eq(units.number, unitNumber),
        eq(pickups.status, 'collected'),
        lt(pickups.capturedAt, createdAt),
      ),
    )
    .orderBy(desc(pickups.capturedAt))
    .limit(1);
  return link;
}

async function seedMessage(
  transaction: Executor,
  { body, unitNumber, storageKey }: MessageSample,
  message: { propertyId: string; senderId: string; createdAt: Date },
): Promise<void> {
  const { propertyId, senderId, createdAt } = message;
  const photoKey = randomUUID();
  if (storageKey) {
    await transaction.insert(photos).values({
      photoKey,
      storageKey,
      uploaderId: senderId,
      sha256: randomUUID(),
      uploadedAt: createdAt,
    });
  }
  const link = unitNumber
    ? await findLinkedPickup(transaction, propertyId, unitNumber, createdAt)
    : undefined;
  await appendMessage(transaction, {
    ...message,
    ...link,
    id: randomUUID(),
    body,
    photoKeys: storageKey ? [photoKey] : [],
    receivedAt: createdAt,
  });
}

/** Adds three threads. Each sender has read a thread up to their own last message. */
export async function seedMessages(
  transaction: Executor,
  company: SeededCompany,
  now: Date,
): Promise<void> {
  for (const [name, samples] of Object.entries(SAMPLES_BY_PROPERTY)) {
    const { id: propertyId } = getSingleRow(
      await transaction
        .select()
        .from(properties)
        .where(eq(properties.name, name)),
    );
    for (const [index, sample] of samples.entries()) {
      const userId = company.getUserId(sample.senderEmail);
      await seedMessage(transaction, sample, {
        propertyId,
        senderId: userId,
        createdAt: subMinutes(now, sample.ageMinutes),
      });
      await advanceReadPosition(transaction, { userId, propertyId }, index + 1);
    }
  }
}
