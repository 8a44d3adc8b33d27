import { createContext, useContext, type ReactElement } from 'react';
import { Image } from 'react-native';

import { getInitials } from '../domain';
import { IconCircle } from './IconCircle';

/** The absolute URI of the company's logo, or null when it has none. */
export const CompanyLogoContext = createContext<string | null>(null);

interface CompanyLogoProps {
  size: number;
  /** Its initials replace a missing logo. Without it, a missing logo renders nothing. */
  companyName?: string;
}

export function CompanyLogo({
  size,
  companyName,
}: CompanyLogoProps): ReactElement | null {
  const uri = useContext(CompanyLogoContext);
  if (uri === null) {
    return companyName ? (
      <IconCircle text={getInitials(companyName)} size={size} />
    ) : null;
  }
  return (
    <Image
      aria-hidden
      testID="company-logo"
      source={{ uri }}
      resizeMode="contain"
      style={{ width: size, height: size, borderRadius: size / 5 }}
    />
  );
}
