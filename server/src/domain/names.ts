const BUILDING_CODE_PATTERN = /^([a-z]{1,2}|[a-z]{0,2}-?\d+-?[a-z]{0,2})$/i;

/** Matches labels such as "4", "B", "12A" and "C-2", but no names such as "North House". */
export function isBuildingCode(label: string): boolean {
  return BUILDING_CODE_PATTERN.test(label);
}

function splitName(displayName: string): {
  firstName: string;
  lastName: string;
} {
  const [firstName = '', ...otherNames] = displayName.trim().split(/\s+/);
  return { firstName, lastName: otherNames.pop() ?? '' };
}

function getInitial(name: string): string {
  return (Array.from(name)[0] ?? '').toUpperCase();
}

export function getFirstName(displayName: string): string {
  return splitName(displayName).firstName;
}

/** Returns "LO" for "Luis Ortega". */
export function getInitials(displayName: string): string {
  const { firstName, lastName } = splitName(displayName);
  return getInitial(firstName) + getInitial(lastName);
}

/** Returns "Luis O." for "Luis Ortega". */
export function formatShortName(displayName: string): string {
  const { firstName, lastName } = splitName(displayName);
  return lastName ? `${firstName} ${getInitial(lastName)}.` : firstName;
}
