import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  DEFAULT_GEOFENCE_RADIUS_M,
  formatCoordinates,
  MAX_ACCESS_NOTES_LENGTH,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  parseCoordinates,
} from '../../domain';
import type {
  PropertyInput,
  PropertySetup,
} from '../../services/propertySetupQueries';
import { nameSchema } from '../../utils/fieldSchemas';

export interface PropertyFormValues {
  name: string;
  address: string;
  coordinates: string;
  geofenceRadiusM: number;
  timezone: string;
  region: string;
  managerIds: string[];
  accessNotes: string;
}

export interface PropertyFieldProps {
  control: Control<PropertyFormValues, unknown, PropertyInput>;
}

export function createPropertySchema(
  t: TFunction<'properties'>,
): z.ZodType<PropertyInput, PropertyFormValues> {
  const coordinatesSchema = z
    .string()
    .trim()
    .min(1, t('geofence.errors.required'))
    .transform((text, context) => {
      const coordinates = parseCoordinates(text);
      if (!coordinates) {
        context.addIssue(
          t(
            text.includes('://')
              ? 'geofence.errors.link'
              : 'geofence.errors.invalid',
          ),
        );
        return z.NEVER;
      }
      return coordinates;
    });
  return z
    .object({
      name: nameSchema,
      address: z.string().trim().min(1).max(MAX_ADDRESS_LENGTH),
      coordinates: coordinatesSchema,
      geofenceRadiusM: z.number(),
      timezone: z.string(),
      region: z.string().trim().max(MAX_NAME_LENGTH),
      managerIds: z.array(z.string()),
      accessNotes: z.string().trim().max(MAX_ACCESS_NOTES_LENGTH),
    })
    .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates }));
}

export function getEmptyValues(timezone: string): PropertyFormValues {
  return {
    name: '',
    address: '',
    coordinates: '',
    geofenceRadiusM: DEFAULT_GEOFENCE_RADIUS_M,
    timezone,
    region: '',
    managerIds: [],
    accessNotes: '',
  };
}

export function getStoredValues(property: PropertySetup): PropertyFormValues {
  return {
    name: property.name,
    address: property.address,
    coordinates: formatCoordinates(property),
    geofenceRadiusM: property.geofenceRadiusM,
    timezone: property.timezone,
    region: property.region ?? '',
    managerIds: property.managers.map(manager => manager.id),
    accessNotes: property.accessNotes ?? '',
  };
}
