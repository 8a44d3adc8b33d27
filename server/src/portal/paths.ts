export const HOME_PATH = '/portal';
export const SIGN_IN_PATH = '/portal/sign-in';
export const SIGN_OUT_PATH = '/portal/sign-out';
export const PROPERTY_LIST_PATH = '/portal/properties';
export const UNIT_LOOKUP_PATH = '/portal/units';
export const EVENT_STREAM_PATH = '/portal/events';

export type Section =
  'overview' | 'issues' | 'reports' | 'photos' | 'compliance' | 'messages';
export type QueryParams = Record<string, string | number | null | undefined>;

/** Appends the `params` that have a value. */
export function appendQuery(path: string, params: QueryParams): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(params)) {
    if (value) {
      query.set(name, String(value));
    }
  }
  return query.size > 0 ? `${path}?${query.toString()}` : path;
}

export function getPropertyPath(
  propertyId: string,
  section: Section = 'overview',
  params: QueryParams = {},
): string {
  const suffix = section === 'overview' ? '' : `/${section}`;
  return appendQuery(`${PROPERTY_LIST_PATH}/${propertyId}${suffix}`, params);
}

/** The unit's history starts at `endDate` and goes back in time. */
export function getUnitPath(unitId: string, endDate?: string): string {
  return appendQuery(`${UNIT_LOOKUP_PATH}/${unitId}`, { endDate });
}

export function getIssuePath(issueId: string): string {
  return `/portal/issues/${issueId}`;
}

export function getIssueActionPath(action: 'acknowledge' | 'resolve'): string {
  return `/portal/issue-actions/${action}`;
}

export function getReportPdfPath(reportId: string): string {
  return `/portal/reports/${reportId}/pdf`;
}

export function getReportActionPath(action: 'resend' | 'retry'): string {
  return `/portal/report-actions/${action}`;
}
