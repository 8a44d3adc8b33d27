import { z } from '@hono/zod-openapi';
import { idSchema } from '../../http/schemas.ts';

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
