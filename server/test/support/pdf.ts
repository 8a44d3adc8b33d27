import { extractText } from 'unpdf';

/** Returns the text of each page, with single spaces in place of line breaks. */
export async function extractPdfPages(
  pdf: Uint8Array | ArrayBuffer,
): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map(page => page.replace(/\s+/g, ' '));
}

export async function extractPdfText(
  pdf: Uint8Array | ArrayBuffer,
): Promise<string> {
  return (await extractPdfPages(pdf)).join(' ');
}
