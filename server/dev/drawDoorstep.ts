// The browser preview also imports this file, so it must have no imports.

export type DoorstepSubject = 'bin' | 'empty' | 'mattress' | 'bags' | 'boxes';

export interface DoorstepOptions {
  unitNumber: string;
  subject: DoorstepSubject;
  /** An integer that selects the colors and the framing. */
  seed: number;
}

const DOOR_COLORS = ['#45607A', '#7A443D', '#3F6355', '#4A4F5C', '#7A6238'];
const WALL_COLORS = ['#85735C', '#767A78', '#8A7F6C', '#6F7785'];

const drawBag = (transform: string, color: string): string => `
  <g transform="${transform}">
    <path d="M-58 0c-16-44-4-88 44-114l-14-26 24 10 12-16 6 18 20-6-18 22c46 20 62 68 44 112-34 14-84 14-118 0z" fill="${color}"/>
    <path d="M-10-108c-22 24-32 50-28 84M8-106c4 26 20 44 28 70M-2-98c-4 22 0 40-6 62" fill="none" stroke="#888" stroke-opacity=".4" stroke-width="3" stroke-linecap="round"/>
    <path d="M-15-115l32 3" stroke="#C8503C" stroke-width="6" stroke-linecap="round"/>
  </g>`;

const drawBox = (transform: string): string => `
  <g transform="${transform}">
    <path d="M0 0h140v-104H0z" fill="#A67C4E"/>
    <path d="M140 0l30-22v-100l-30 18z" fill="#7D5B37"/>
    <path d="M0-104h140l30-18H34z" fill="#C29868"/>
    <path d="M60-62v-42l32-18h20l-32 18v42z" fill="#DEC9A0" opacity=".8"/>
    <path d="M14-40h42v26H14z" fill="#E6E0D2"/>
    <path d="M19-32h30M19-23h20" stroke="#555" stroke-width="3"/>
  </g>`;

const SUBJECT_DRAWINGS: Record<DoorstepSubject, string> = {
  empty: '',
  bin: `
    <ellipse cx="446" cy="708" rx="92" ry="16" opacity=".4"/>
    ${drawBag('translate(436 590) scale(.92)', '#D9D6CC')}
    <path d="M366 540h140l-15 166H381z" fill="#34383A"/>
    <path d="M474 540h32l-15 166h-25z" opacity=".25"/>
    <path d="M404 580l5 104M436 580v104M468 580l-5 104" stroke="#000" stroke-opacity=".25" stroke-width="5" stroke-linecap="round"/>
    <rect x="357" y="526" width="158" height="26" rx="10" fill="#4D5254"/>`,
  mattress: `
    <ellipse cx="190" cy="706" rx="150" ry="16" opacity=".4"/>
    <g transform="rotate(6 170 700)">
      <rect x="70" y="276" width="224" height="420" rx="26" fill="#A89F8A"/>
      <rect x="52" y="276" width="220" height="424" rx="26" fill="#DDD4BE"/>
      <rect x="64" y="288" width="196" height="400" rx="18" fill="url(#tufts)" stroke="#BDB39B" stroke-width="2"/>
      <ellipse cx="190" cy="560" rx="40" ry="28" fill="#A8915E" opacity=".25"/>
    </g>`,
  bags: `
    <ellipse cx="390" cy="716" rx="180" ry="22" opacity=".4"/>
    ${drawBag('translate(470 690) rotate(7) scale(1.25)', '#23262A')}
    ${drawBag('translate(290 704) rotate(-10)', '#2C3035')}
    ${drawBag('translate(384 722) scale(1.08)', '#D3D0C6')}`,
  boxes: `
    <ellipse cx="380" cy="712" rx="190" ry="20" opacity=".4"/>
    ${drawBox('translate(350 704) scale(1.15)')}
    ${drawBox('translate(376 576) rotate(-3) scale(.85)')}
    ${drawBox('translate(212 724) scale(.9)')}`,
};

const DEFINITIONS = `
  <defs>
    <pattern id="siding" width="600" height="42" patternUnits="userSpaceOnUse">
      <path d="M0 39h600" stroke="#000" stroke-opacity=".22" stroke-width="4"/>
    </pattern>
    <pattern id="tufts" width="46" height="52" patternUnits="userSpaceOnUse">
      <circle cx="23" cy="26" r="3" fill="#B0A58B"/>
    </pattern>
    <radialGradient id="lamp">
      <stop stop-color="#FFD98C" stop-opacity=".7"/>
      <stop offset=".3" stop-color="#FFC56B" stop-opacity=".22"/>
      <stop offset="1" stop-color="#FFC56B" stop-opacity="0"/>
    </radialGradient>
    <radialGradient id="vignette" r=".75">
      <stop offset=".3" stop-color="#05080D" stop-opacity=".05"/>
      <stop offset="1" stop-color="#05080D" stop-opacity=".85"/>
    </radialGradient>
  </defs>`;

/** Returns a 600 x 800 SVG of an apartment door at night. Equal options give equal text. */
export function drawDoorstepSvg({
  unitNumber,
  subject,
  seed,
}: DoorstepOptions): string {
  const getRandom = createRandomGenerator(seed);
  const pickColor = (colors: string[]): string =>
    colors[Math.floor(getRandom() * colors.length)] ?? '#000';
  const pickOffset = (maxOffset: number): string =>
    ((getRandom() * 2 - 1) * maxOffset).toFixed(2);

  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 600 800">
    ${DEFINITIONS}
    <g transform="translate(${pickOffset(16)} ${pickOffset(12)}) rotate(${pickOffset(1.6)} 300 400)">
      <path d="M-50-50h700v700H-50z" fill="${pickColor(WALL_COLORS)}"/>
      <path d="M-50-50h700v700H-50z" fill="url(#siding)"/>
      <path d="M-50 636h700v220H-50z" fill="#6A6455"/>
      <path d="M-50 638h700M70 638l-70 220M540 638l80 220" stroke="#000" stroke-opacity=".22" stroke-width="3"/>
      ${drawDoor(unitNumber, pickColor(DOOR_COLORS))}
      <path d="M182 652h236l26 62H156z" fill="#4B3B2A" stroke="#35291D" stroke-width="6" stroke-linejoin="round"/>
      <rect x="490" y="168" width="38" height="66" rx="6" fill="#22201C"/>
      <rect x="496" y="180" width="26" height="44" rx="4" fill="#FFE9B8"/>
      <g transform="translate(${pickOffset(14)} 0)">${SUBJECT_DRAWINGS[subject]}</g>
      <circle cx="509" cy="202" r="300" fill="url(#lamp)"/>
    </g>
    <rect width="600" height="800" fill="url(#vignette)"/>
  </svg>`;
}

function drawDoor(unitNumber: string, color: string): string {
  const fontSize = Math.min(42, 340 / unitNumber.length).toFixed(0);
  return `
    <path d="M152 118h296v524H152z" fill="#BBAE95"/>
    <path d="M170 136h260v502H170z" fill="${color}" stroke="#000" stroke-opacity=".35" stroke-width="3"/>
    <path d="M204 274h184v136H204zM204 440h184v160H204z" fill-opacity=".07" stroke="#000" stroke-opacity=".22" stroke-width="5"/>
    <circle cx="409" cy="384" r="8" fill="#B9A468"/>
    <circle cx="409" cy="422" r="12" fill="#D6BF7C"/>
    <text x="300" y="234" text-anchor="middle" font-family="Roboto, Helvetica, Arial, sans-serif" font-size="${fontSize}" font-weight="700" fill="#E8D5A0">${escapeXml(unitNumber)}</text>`;
}

function escapeXml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** Returns a deterministic generator of numbers in [0, 1). */
function createRandomGenerator(seed: number): () => number {
  let callCount = 0;
  return () => {
    callCount += 1;
    const noise = Math.sin(seed * 91.7 + callCount * 47.3) * 10_000;
    return noise - Math.floor(noise);
  };
}
