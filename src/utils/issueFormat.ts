import type { TFunction } from 'i18next';

import type { IssueCategory, IssueType } from '../domain';

export interface IssueSubject {
  type: IssueType;
  category: IssueCategory | null;
}

/** Returns "Bulk debris · Mattress". The type "other" is named by its category alone. */
export function formatIssueTitle(
  t: TFunction<'issues'>,
  { type, category }: IssueSubject,
): string {
  if (type === 'other') {
    return t(category ? `categories.${category}` : 'otherIssue');
  }
  const typeLabel = t(`types.${type}`);
  return category ? `${typeLabel} · ${t(`categories.${category}`)}` : typeLabel;
}
