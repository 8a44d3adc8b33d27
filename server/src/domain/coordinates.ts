import type { Coordinates } from './geofence.ts';

const DECIMAL = String.raw`-?\d{1,3}\.\d+`;
const DECIMAL_PAIR = String.raw`(${DECIMAL})(?:,|~|%2C|%7E)(?:\+|%20)?(${DECIMAL})`;

/** A pin's position comes before the viewport's center, which the same URL can also hold. */
const URL_PATTERNS = [
  new RegExp(`.*!3d(${DECIMAL})!4d(${DECIMAL})`),
  new RegExp(`mlat=(${DECIMAL})&mlon=(${DECIMAL})`),
  new RegExp(
    `(?:[?&](?:q|query|coordinate|destination|daddr)=|/(?:place|search)/)${DECIMAL_PAIR}`,
    'i',
  ),
  new RegExp(`(?:[?&](?:ll|center|cp)=|@|geo:)${DECIMAL_PAIR}`, 'i'),
  new RegExp(String.raw`#map=\d+/(${DECIMAL})/(${DECIMAL})`),
];

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = `([-+]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?)`;
const SUFFIXED_PAIR_PATTERN = new RegExp(
  `^${ANGLE} ?([NS]?)[ ,;]+${ANGLE} ?([EWO]?)$`,
);
const PREFIXED_PAIR_PATTERN = new RegExp(
  `^([NS]) ?${ANGLE}[ ,;]+([EWO]) ?${ANGLE}$`,
);

function parseMapUrl(url: string): Coordinates | null {
  const match = URL_PATTERNS.map(pattern => pattern.exec(url)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

/** `hemisphere` "O" is the Spanish west. */
function parseAngle(angle: string, hemisphere: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = angle
    .split(/[°'"]/)
    .map(Number);
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  const isNegative = angle.startsWith('-') || /[SWO]/.test(hemisphere);
  return isNegative ? -magnitude : magnitude;
}

function parseAnglePair(text: string): Coordinates | null {
  const pointText = text.includes('.')
    ? text
    : text.replace(/(\d),(\d)/g, '$1.$2');
  const normalizedText = pointText
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim()
    .replace(PREFIXED_PAIR_PATTERN, '$2$1 $4$3');
  const [, lat, latHemisphere = '', lng, lngHemisphere = ''] =
    SUFFIXED_PAIR_PATTERN.exec(normalizedText) ?? [];
  if (!lat || !lng) {
    return null;
  }
  return {
    lat: parseAngle(lat, latHemisphere),
    lng: parseAngle(lng, lngHemisphere),
  };
}

/** Reads a decimal pair, degrees with hemispheres or a map URL. Returns null for any other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const coordinates = parseMapUrl(text) ?? parseAnglePair(text);
  const isInRange =
    coordinates !== null &&
    Math.abs(coordinates.lat) <= 90 &&
    Math.abs(coordinates.lng) <= 180;
  return isInRange ? coordinates : null;
}

/** Six decimals locate a point within about 0.1 m. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
