import type {
  ContentColumns,
  TDocumentDefinitions,
} from 'pdfmake/interfaces.js';
import { Piscina } from 'piscina';
import { replaceMissingGlyphs } from './missingGlyphs.ts';
import { PAGE_MARGIN, PDF_COLORS } from './theme.ts';

const WORKER_IDLE_TIMEOUT_MS = 60_000;
const FOOTER_HEIGHT = 48;

export interface RenderTask {
  definition: TDocumentDefinitions;
  footer: ContentColumns | undefined;
  /** Color of the lines of the table layout `ruled`. */
  ruleColor: string;
}

// Layout is synchronous, so it runs in a worker thread to keep the event loop free for requests.
const workerPool = new Piscina<RenderTask, Uint8Array>({
  filename: new URL('./renderWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  resourceLimits: { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 24 },
});

/**
 * Renders a US Letter document in the embedded font. `definition` is copied to a worker thread,
 * so it must not contain functions. `footerText` appears on each page beside the page number.
 */
export async function renderPdf(
  definition: TDocumentDefinitions,
  footerText?: string,
): Promise<Buffer<ArrayBuffer>> {
  const bytes = await workerPool.run({
    definition: {
      pageSize: 'LETTER',
      pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, FOOTER_HEIGHT],
      defaultStyle: {
        font: 'Inter',
        fontSize: 9,
        lineHeight: 1.1,
        color: PDF_COLORS.text,
      },
      ...definition,
      content: replaceMissingGlyphs(definition.content),
    },
    footer: footerText
      ? {
          columns: [replaceMissingGlyphs({ text: footerText })],
          margin: [PAGE_MARGIN, 14, PAGE_MARGIN, 0],
          fontSize: 7.5,
          color: PDF_COLORS.muted,
        }
      : undefined,
    ruleColor: PDF_COLORS.border,
  });
  return Buffer.from(bytes);
}
