import type {
  Column,
  Content,
  TDocumentDefinitions,
} from 'pdfmake/interfaces.js';
import QRCode from 'qrcode';
import {
  buildBrandBand,
  buildBrandHeader,
  type PdfBranding,
} from '../../pdf/branding.ts';
import {
  CONTENT_WIDTH,
  PAGE_MARGIN,
  PAGE_WIDTH,
  PDF_COLORS,
} from '../../pdf/theme.ts';

const HEADLINE_Y = 112;
const FRAME_Y = 262;
const FRAME_SIZE = 290;
/** Leaves the quiet zone of four modules that scanners need inside the frame. */
const CODE_SIZE = 222;
const STEPS_Y = 582;
const FINE_PRINT_Y = 694;
const LONG_NAME_LENGTH = 45;

const INSTRUCTIONS = [
  {
    title: 'Sign up in a minute',
    steps: [
      'Point your phone’s camera at the code.',
      'Enter your unit and mobile number.',
      'Get reminders and service changes.',
    ],
    finePrint:
      'Message frequency varies. Message and data rates may apply. Reply STOP to opt out or HELP for help.',
  },
  {
    title: 'Regístrate en un minuto',
    steps: [
      'Apunta la cámara al código.',
      'Escribe tu unidad y tu celular.',
      'Recibe recordatorios y avisos.',
    ],
    finePrint:
      'La frecuencia varía. Pueden aplicarse tarifas de mensajes y datos. Responde STOP para darte de baja o HELP para obtener ayuda.',
  },
];

interface PosterContent {
  branding: PdfBranding;
  propertyName: string;
  registrationUrl: string;
}

/** Fixed positions keep the poster on one page whatever the length of the names. */
function positionSection(y: number, stack: Content[]): Content {
  return {
    absolutePosition: { x: PAGE_MARGIN, y },
    columns: [{ width: CONTENT_WIDTH, stack }],
  };
}

function buildHeadline(propertyName: string): Content {
  return {
    alignment: 'center',
    stack: [
      { text: 'Never miss trash night', fontSize: 42, bold: true },
      {
        text: 'Que no se te pase sacar la basura',
        fontSize: 22,
        color: PDF_COLORS.muted,
      },
      {
        text: propertyName,
        fontSize: propertyName.length > LONG_NAME_LENGTH ? 13 : 19,
        bold: true,
        marginTop: 16,
      },
    ],
  };
}

function buildSteps({ title, steps }: (typeof INSTRUCTIONS)[number]): Column {
  return {
    marginLeft: 18,
    stack: [
      { text: title, fontSize: 16, bold: true, marginBottom: 6 },
      { ol: steps, fontSize: 11.5, lineHeight: 1.35 },
    ],
  };
}

function buildCodeFrame({ primaryColor }: PdfBranding): Content {
  return {
    absolutePosition: { x: (PAGE_WIDTH - FRAME_SIZE) / 2, y: FRAME_Y },
    canvas: [
      {
        type: 'rect',
        x: 0,
        y: 0,
        w: FRAME_SIZE,
        h: FRAME_SIZE,
        r: 28,
        lineWidth: 10,
        lineColor: primaryColor,
      },
    ],
  };
}

export async function buildPoster({
  branding,
  propertyName,
  registrationUrl,
}: PosterContent): Promise<TDocumentDefinitions> {
  return {
    info: { title: `${propertyName}: text notices`, author: branding.name },
    background: buildBrandBand(branding),
    content: [
      buildBrandHeader(branding, 'Text notices · Avisos por mensaje'),
      positionSection(HEADLINE_Y, [buildHeadline(propertyName)]),
      buildCodeFrame(branding),
      {
        svg: await QRCode.toString(registrationUrl, { type: 'svg', margin: 0 }),
        width: CODE_SIZE,
        absolutePosition: {
          x: (PAGE_WIDTH - CODE_SIZE) / 2,
          y: FRAME_Y + (FRAME_SIZE - CODE_SIZE) / 2,
        },
      },
      positionSection(STEPS_Y, [
        { columnGap: 24, columns: INSTRUCTIONS.map(buildSteps) },
      ]),
      positionSection(FINE_PRINT_Y, [
        {
          text: registrationUrl,
          link: registrationUrl,
          alignment: 'center',
          fontSize: 10,
          bold: true,
          marginBottom: 8,
        },
        {
          stack: INSTRUCTIONS.map(({ finePrint }) => finePrint),
          alignment: 'center',
          fontSize: 8,
          color: PDF_COLORS.muted,
        },
      ]),
    ],
  };
}
