export interface PdfFile {
  fileName: string;
  content: Buffer<ArrayBuffer>;
}

/** `fileName` must come from `getPdfFileName`. */
export function createPdfResponse({ fileName, content }: PdfFile): Response {
  return new Response(content, {
    headers: {
      'Content-Type': 'application/pdf',
      'Content-Disposition': `attachment; filename="${fileName}"`,
    },
  });
}
