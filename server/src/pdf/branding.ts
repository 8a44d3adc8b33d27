import type { Column, Content } from 'pdfmake/interfaces.js';
import sharp from 'sharp';
import type { Dependencies } from '../dependencies.ts';
import { DARK_BACKGROUND_COLOR } from '../domain/branding.ts';
import { getCompany, readCompanyLogo } from '../features/company/service.ts';
import { PAGE_WIDTH, PDF_COLORS } from './theme.ts';

const MARK_SIZE = 36;
const LOGO_PADDING = 4;
const MAX_LOGO_WIDTH = 112;
const MAX_LOGO_HEIGHT = MARK_SIZE - 2 * LOGO_PADDING;
/** About 300 dpi. pdfmake decodes a transparent PNG in JavaScript, which is slow for a large one. */
const PIXELS_PER_POINT = 4;
const BAND_HEIGHT = 8;
const ACCENT_BAND_WIDTH = 120;

interface PdfLogo {
  dataUrl: string;
  /** In points. */
  width: number;
  height: number;
}

export interface PdfBranding {
  name: string;
  primaryColor: string;
  accentColor: string;
  logo: PdfLogo | null;
}

export function encodeDataUrl(contentType: string, content: Buffer): string {
  return `data:${contentType};base64,${content.toString('base64')}`;
}

async function resizeLogo(content: Buffer): Promise<PdfLogo> {
  const { data, info } = await sharp(content)
    .resize(
      MAX_LOGO_WIDTH * PIXELS_PER_POINT,
      MAX_LOGO_HEIGHT * PIXELS_PER_POINT,
      { fit: 'inside' },
    )
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    dataUrl: encodeDataUrl('image/png', data),
    width: info.width / PIXELS_PER_POINT,
    height: info.height / PIXELS_PER_POINT,
  };
}

export async function loadPdfBranding(
  dependencies: Dependencies,
  companyId: string,
): Promise<PdfBranding> {
  const { name, primaryColor, accentColor } = await getCompany(
    dependencies,
    companyId,
  );
  const logo = await readCompanyLogo(dependencies, companyId);
  return {
    name,
    primaryColor,
    accentColor,
    logo: logo && (await resizeLogo(logo)),
  };
}

/** Admins choose a logo against the app's dark background, so it may be invisible on white paper. */
function buildLogoTile({ dataUrl, width, height }: PdfLogo): Column {
  const tileWidth = Math.max(MARK_SIZE, width + 2 * LOGO_PADDING);
  return {
    width: tileWidth,
    stack: [
      {
        canvas: [
          {
            type: 'rect',
            x: 0,
            y: 0,
            w: tileWidth,
            h: MARK_SIZE,
            r: 9,
            color: DARK_BACKGROUND_COLOR,
          },
        ],
      },
      {
        image: dataUrl,
        width,
        relativePosition: {
          x: (tileWidth - width) / 2,
          y: -(MARK_SIZE + height) / 2,
        },
      },
    ],
  };
}

/** Returns a crescent on the primary color, for a company without a logo. */
function buildDefaultMark({ primaryColor }: PdfBranding): Column {
  return {
    width: MARK_SIZE,
    canvas: [
      { type: 'ellipse', x: 18, y: 18, r1: 18, color: primaryColor },
      { type: 'ellipse', x: 18, y: 18, r1: 9, color: DARK_BACKGROUND_COLOR },
      { type: 'ellipse', x: 23, y: 13.5, r1: 8, color: primaryColor },
    ],
  };
}

/** Returns the company's logo and name, with `caption` opposite. */
export function buildBrandHeader(
  branding: PdfBranding,
  caption: string,
): Content {
  return {
    columnGap: 10,
    columns: [
      branding.logo ? buildLogoTile(branding.logo) : buildDefaultMark(branding),
      { text: branding.name, fontSize: 14, bold: true, marginTop: 9.5 },
      {
        text: caption,
        width: 'auto',
        fontSize: 10,
        color: PDF_COLORS.muted,
        marginTop: 12.5,
      },
    ],
  };
}

/** Returns a band in the brand colors along the top edge, for a document's `background`. */
export function buildBrandBand({
  primaryColor,
  accentColor,
}: PdfBranding): Content {
  const band = { type: 'rect', y: 0, h: BAND_HEIGHT } as const;
  return {
    canvas: [
      { ...band, x: 0, w: PAGE_WIDTH, color: primaryColor },
      {
        ...band,
        x: PAGE_WIDTH - ACCENT_BAND_WIDTH,
        w: ACCENT_BAND_WIDTH,
        color: accentColor,
      },
    ],
  };
}
