import { normalizeText } from './search.ts';

/** Returns "pena-court-2027-01-08.pdf" for "Peña Court 2027-01-08". The name is safe in a header and a path. */
export function getPdfFileName(title: string): string {
  const words = normalizeText(title).match(/[a-z0-9]+/g);
  return `${words?.join('-') ?? 'document'}.pdf`;
}

export function getReportFileName({
  propertyName,
  serviceDate,
  revision,
}: {
  propertyName: string;
  serviceDate: string;
  revision: number;
}): string {
  const suffix = revision > 1 ? `revision ${revision}` : '';
  return getPdfFileName(`${propertyName} ${serviceDate} ${suffix}`);
}
