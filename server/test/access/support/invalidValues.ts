import fc from 'fast-check';
import { SERVICE_DATE, START_TIME } from '../../support/testServer.ts';
import { NEW_ID } from './commonValues.ts';
import { listUuids } from './databaseSnapshot.ts';
import type { RequestField } from './routeRequest.ts';

/** PostgreSQL stores neither a NUL character nor, in JSON, a lone surrogate. */
const UNSTORABLE_TEXTS = ['a\0b', 'a\ud83d'];

const anyText = fc.oneof(
  fc.constantFrom(
    ...UNSTORABLE_TEXTS,
    '',
    ' ',
    '\r\n',
    '%',
    '\\',
    '\'"',
    '{,}',
    '$&',
    '__proto__',
    'x'.repeat(3000),
  ),
  fc.string({ unit: 'binary' }),
);

const anyNumber = fc.constantFrom(
  -1,
  0,
  0.5,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
  -1e308,
  5e-324,
);

const anyDate = fc.constantFrom(
  '2027-02-30',
  '2027-13-01',
  '0000-01-01',
  '1970-01-01',
  '2999-12-31',
  '9999-12-31',
  '+275760-09-13',
  'infinity',
);

const anyInstant = fc
  .tuple(
    anyDate,
    fc.constantFrom(
      '00:00:00Z',
      '23:59:60Z',
      '00:00:00+23:59',
      '23:59:59.999999999-23:59',
    ),
  )
  .map(parts => parts.join('T'));

const anyType = fc.constantFrom<unknown>(
  undefined,
  null,
  true,
  7,
  'text',
  [],
  [null],
  {},
  { length: 1 },
);

/** Holds the sort key of every list, so that a cursor with one replaced field reaches the query. */
const SORT_KEY = {
  ...Object.fromEntries([
    ...['id', 'unitId', 'propertyId'].map(name => [name, NEW_ID]),
    ...['name', 'displayName', 'propertyName'].map(name => [name, 'A']),
    ...['sequence', 'buildingSortOrder', 'unitSortOrder'].map(name => [
      name,
      1,
    ]),
    ...['time', 'createdAt', 'clockInAt', 'requestedAt', 'lastMessageAt'].map(
      name => [name, START_TIME],
    ),
  ]),
  serviceDate: SERVICE_DATE,
  isUrgent: false,
  isUnassigned: false,
};

function generateCursor(): fc.Arbitrary<string> {
  return fc
    .constantFrom(...new Set(Object.values(SORT_KEY)))
    .chain(validValue =>
      generateSimilarValue(validValue).map(replacement => {
        const json = JSON.stringify(SORT_KEY, (_key, value) =>
          value === validValue ? replacement : value,
        );
        return Buffer.from(json).toString('base64url');
      }),
    );
}

function generateDamagedFile(content: Uint8Array): fc.Arbitrary<Uint8Array> {
  const anyOffset = fc.nat(content.length - 1);
  return fc.oneof(
    fc.uint8Array(),
    anyOffset.map(offset => content.subarray(0, offset)),
    anyOffset.map(offset => Uint8Array.from(content).with(offset, 0xff)),
  );
}

/** Generates extreme values of the type and format of `validValue`. */
function generateSimilarValue(validValue: unknown): fc.Arbitrary<unknown> {
  if (Array.isArray(validValue)) {
    return fc.constantFrom(
      [],
      validValue.concat(validValue),
      Array(1001).fill(validValue[0]),
    );
  }
  if (typeof validValue !== 'string') {
    return anyNumber;
  }
  if (listUuids(validValue).includes(validValue)) {
    return fc.constantFrom(
      NEW_ID,
      validValue.toUpperCase(),
      `${validValue}\0`,
      '00000000-0000-0000-0000-000000000000',
    );
  }
  if (/^\d{4}-\d\d-\d\d/.test(validValue)) {
    return validValue.includes('T') ? anyInstant : anyDate;
  }
  return anyText;
}

function generateValue({ keys, value }: RequestField): fc.Arbitrary<unknown> {
  if (value instanceof Uint8Array) {
    return generateDamagedFile(value);
  }
  const arbitrary = keys.includes('cursor')
    ? generateCursor()
    : generateSimilarValue(value);
  return fc.oneof(
    { arbitrary, weight: 6 },
    { arbitrary: anyType, weight: 1 },
    { arbitrary: anyText, weight: 1 },
  );
}

/** Generates one of `fields` with a value that is invalid or extreme. */
export function generateInvalidField(
  fields: RequestField[],
): fc.Arbitrary<RequestField> {
  return fc
    .constantFrom(...fields)
    .chain(field => generateValue(field).map(value => ({ ...field, value })));
}

/** Returns each text field with each unstorable text. */
export function listUnstorableFields(fields: RequestField[]): RequestField[] {
  return fields
    .filter(({ value }) => generateSimilarValue(value) === anyText)
    .flatMap(({ keys }) => UNSTORABLE_TEXTS.map(value => ({ keys, value })));
}
