import { MAX_NAME_LENGTH } from '../../domain/limits.ts';
import { isBuildingCode } from '../../domain/names.ts';
import { MAX_UNIT_NUMBER_LENGTH } from '../../domain/units.ts';

const UNIT_WORD_PATTERN =
  /^(?:(?:unit|apt|apartment|unidad|apto)(?![a-z])[.:]? ?)?(?:# ?)?/i;
const BUILDING_WORD_PATTERN =
  /^(?:building|bldg|edificio)(?![a-z])[ .:#-]*(?=.)/i;
/** "101", "102B", "12-001", "B", "PH-A" or "2 (Upper)". */
const UNIT_CODE_PATTERN =
  /^(?:(?=\S*\d)[\p{L}\d][\p{L}\d./_-]*|[a-z]{1,2}(?:-[a-z])?)(?: \(.+\))?$/iu;
/** "Cottage 3" or "101 B". */
const UNIT_NAME_PATTERN = /^(?=.*\d)[\p{L}\d][\p{L}\d ./()#&_-]*$/u;
/** A whole number as a spreadsheet formats it: "1,101" or "101.0". */
const FORMATTED_INTEGER_PATTERN = /^(?:(\d{1,2}),(\d{3})|(\d+))(?:\.0+)?$/;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
/** Includes "12-Jan", which a spreadsheet makes of unit "1-12". */
const DATE_PATTERN = new RegExp(
  String.raw`\b\d\d?/\d\d?/\d\d(?:\d\d)?\b|\b\d{4}-\d\d-\d\d|^\d+-${MONTH}\b|^${MONTH}-\d+$`,
  'i',
);
const PAGE_NOTE_PATTERN = /\b(?:page \d|sheet ?\d|printed|generated|as of)/i;
/** Headings that group units by something other than their building. */
const SECTION_PATTERN =
  /\b(?:residents|tenants|applicants?|leases|current|future|former|notice|vacant|occupied|unit type|floor ?plan|bedrooms?|report|rent roll)\b|^(?:floor|level) \d|\bfloor$/i;

function uppercaseCode(text: string): string {
  return isBuildingCode(text) ? text.toUpperCase() : text;
}

/** Returns the unit number in `cell` ("102B" for "Apt #102b"), or null when it holds none. */
export function parseUnitNumber(cell: string): string | null {
  const text = cell
    .replace(UNIT_WORD_PATTERN, '')
    .replace(/ ?\*$/, '')
    .replace(FORMATTED_INTEGER_PATTERN, '$1$2$3');
  const isUnitNumber =
    text.length <= MAX_UNIT_NUMBER_LENGTH &&
    (UNIT_CODE_PATTERN.test(text) || UNIT_NAME_PATTERN.test(text)) &&
    !DATE_PATTERN.test(text) &&
    !PAGE_NOTE_PATTERN.test(text);
  return isUnitNumber ? uppercaseCode(text) : null;
}

/** Tells a unit number such as "101" from one that could be a heading, such as "12 Oak St". */
export function isNumberedCode(unitNumber: string): boolean {
  return UNIT_CODE_PATTERN.test(unitNumber) && /\d/.test(unitNumber);
}

/** Returns the building label in `text`: "A" for "Bldg. a", "North House" for "-> North House". */
export function parseBuildingLabel(text: string): string | null {
  const label = text
    .slice(0, MAX_NAME_LENGTH)
    .replace(/^[^\p{L}\d]+|[ :=*-]+$/gu, '')
    .replace(/ \(cont(?:inued|\.)?\)$/i, '')
    .replace(BUILDING_WORD_PATTERN, '')
    .replace(FORMATTED_INTEGER_PATTERN, '$1$2$3');
  return label ? uppercaseCode(label) : null;
}

/** Matches "Building 4", but not "Bldg 4 - 101". */
export function isExplicitBuilding(text: string): boolean {
  return (
    BUILDING_WORD_PATTERN.test(text) &&
    /^\w+:?$/.test(text.replace(BUILDING_WORD_PATTERN, ''))
  );
}

/** Returns the building that a heading or sheet name stands for, or null for any other title. */
export function parseHeading(text: string): string | null {
  const isOtherTitle = [SECTION_PATTERN, PAGE_NOTE_PATTERN, DATE_PATTERN].some(
    pattern => pattern.test(text),
  );
  return isOtherTitle ? null : parseBuildingLabel(text);
}
