import { z } from '@hono/zod-openapi';
import { HEX_COLOR_PATTERN } from '../../domain/branding.ts';
import {
  idSchema,
  nameSchema,
  timeOfDaySchema,
  timezoneSchema,
} from '../../http/schemas.ts';

export const companySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    logoUrl: z.string().nullable().describe('Relative to the API URL'),
    primaryColor: z.string(),
    accentColor: z.string(),
    timezone: z.string(),
    reportSendTime: z.string().describe('HH:mm in `timezone`'),
  })
  .openapi('Company');
export type Company = z.infer<typeof companySchema>;

export const companySettingsSchema = z
  .object({
    name: nameSchema,
    timezone: timezoneSchema,
    reportSendTime: timeOfDaySchema,
  })
  .openapi('CompanySettings');
export type CompanySettings = z.infer<typeof companySettingsSchema>;

const hexColorSchema = z
  .string()
  .regex(HEX_COLOR_PATTERN, 'must be a #RRGGBB color')
  .toUpperCase();

export const brandColorsSchema = z
  .object({ primaryColor: hexColorSchema, accentColor: hexColorSchema })
  .openapi('BrandColors');
export type BrandColors = z.infer<typeof brandColorsSchema>;

export const logoUploadFieldsSchema = z.object({});
export const logoParamsSchema = z.object({ logoId: idSchema });
