import type { Column, Content } from 'pdfmake/interfaces.js';
import sharp from 'sharp';
import type { Dependencies } from '../dependencies.ts';
import { DARK_BACKGROUND_COLOR } from '../domain/branding.ts';
import { getCompany, readCompanyLogo } from '../features/company/service.ts';
import { PAGE_WIDTH, PDF_COLORS } from './theme.ts';

const LOGO_SIZE = 36;
/** 300 dpi. pdfmake decodes a transparent PNG in JavaScript, which is slow for a large one. */
const LOGO_SIZE_PX = 150;
const BAND_HEIGHT = 8;
const ACCENT_BAND_WIDTH = 120;

export interface PdfBranding {
  name: string;
  primaryColor: string;
  accentColor: string;
  logoDataUrl: string | null;
}

export function encodeDataUrl(contentType: string, content: Buffer): string {
  return `data:${contentType};base64,${content.toString('base64')}`;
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
  const squareLogo =
    logo &&
    (await sharp(logo)
      .resize(LOGO_SIZE_PX, LOGO_SIZE_PX, {
        fit: 'contain',
        background: 'transparent',
      })
      .png()
      .toBuffer());
  const logoDataUrl = squareLogo && encodeDataUrl('image/png', squareLogo);
  return { name, primaryColor, accentColor, logoDataUrl };
}

/** Without a logo, the mark is a crescent on the primary color. */
function buildLogo({ logoDataUrl, primaryColor }: PdfBranding): Column {
  if (logoDataUrl) {
    return { image: logoDataUrl, width: LOGO_SIZE };
  }
  return {
    width: LOGO_SIZE,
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
      buildLogo(branding),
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
