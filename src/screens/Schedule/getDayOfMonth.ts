/** Returns 7 for "2027-01-07". */
export function getDayOfMonth(serviceDate: string): number {
  return new Date(serviceDate).getUTCDate();
}
