import type { Schemas } from '../src/types/api';

export function buildResidentSummary(
  overrides: Partial<Schemas['ResidentSummary']> = {},
): Schemas['ResidentSummary'] {
  return {
    propertyName: 'Alder Creek',
    isArchived: false,
    registrationUrl:
      'https://nightround.example/r/3f2b8c1e-7a54-4d09-9c6e-5b1d0a8e4f27',
    isSmsConfigured: true,
    isQuietHours: false,
    subscribedCount: 12,
    optedOutCount: 1,
    ...overrides,
  };
}

export function buildResidentContact(
  overrides: Partial<Schemas['ResidentContact']> = {},
): Schemas['ResidentContact'] {
  return {
    id: 'contact',
    propertyId: 'property',
    unitNumber: '204',
    phoneE164: '+12145550142',
    formattedPhone: '(214) 555-0142',
    language: 'en',
    consentAt: '2027-01-05T18:00:00.000Z',
    consentText: 'I agree to receive texts.',
    optedOut: false,
    ...overrides,
  };
}
