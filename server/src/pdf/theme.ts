/** US Letter, in points. */
export const PAGE_WIDTH = 612;
export const PAGE_MARGIN = 40;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;

export const PDF_COLORS = {
  text: '#111827',
  muted: '#556070',
  border: '#E3E7EC',
  surface: '#F4F5F7',
  success: '#0F7A47',
  noBin: '#475A75',
  skipped: '#6D3BC4',
  warning: '#855A00',
  error: '#B42318',
};
