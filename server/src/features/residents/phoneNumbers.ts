import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const DEFAULT_COUNTRY = 'US';
const DEFAULT_CALLING_CODE = '1';

/** Returns the E.164 form of a typed number, or null unless it is one valid number without an extension. */
export function parsePhoneE164(input: string): string | null {
  // Contact apps wrap a copied number in invisible bidirectional controls.
  const phoneNumber = parsePhoneNumberFromString(
    input.replace(/\p{Format}/gu, '').trim(),
    {
      defaultCountry: DEFAULT_COUNTRY,
      extract: false,
    },
  );
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

/** Returns "(214) 555-0142", or the international format outside North America. */
export function formatPhoneNumber(phoneE164: string): string {
  const phoneNumber = parsePhoneNumberFromString(phoneE164);
  const isNational = phoneNumber?.countryCallingCode === DEFAULT_CALLING_CODE;
  return (
    phoneNumber?.format(isNational ? 'NATIONAL' : 'INTERNATIONAL') ?? phoneE164
  );
}
