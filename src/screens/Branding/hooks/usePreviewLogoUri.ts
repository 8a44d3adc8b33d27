import { useContext } from 'react';

import { CompanyLogoContext } from '../../../components';
import type { LogoChange } from '../../../services/companyQueries';

/** Returns the URI of the logo that the company has once `logo` is saved. */
export function usePreviewLogoUri(logo: LogoChange): string | null {
  const savedLogoUri = useContext(CompanyLogoContext);
  if (logo === 'unchanged') {
    return savedLogoUri;
  }
  return logo === 'removed' ? null : logo.uri;
}
