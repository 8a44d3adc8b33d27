export interface PdfFile {
  fileName: string;
  content: Buffer<ArrayBuffer>;
}

/** Returns "pena-court-2027-01-08.pdf" for "Peña Court 2027-01-08". The name is safe in a header. */
export function getPdfFileName(title: string): string {
  const words = title
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return `${words?.join('-') ?? 'document'}.pdf`;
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
