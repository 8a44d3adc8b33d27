import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { checkBrandColor } from '../../../domain';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type {
  BrandingChanges,
  LogoChange,
} from '../../../services/companyQueries';
import { parseHexColor } from '../brandColors';

/** The color fields hold the typed text; submitting yields `#RRGGBB` colors that pass. */
export function useBrandingForm(): UseFormReturn<
  BrandingChanges,
  unknown,
  BrandingChanges
> {
  const { t } = useTranslation(['branding', 'errors']);
  const { primaryColor, accentColor } = useCurrentUser().company;
  const colorSchema = z
    .string()
    .transform(parseHexColor)
    .pipe(
      z
        .string(t('invalidHex'))
        .refine(
          color => !checkBrandColor(color).suggestedColor,
          t('errors:low_contrast'),
        ),
    );
  return useValidatedForm(
    z.object({
      primaryColor: colorSchema,
      accentColor: colorSchema,
      logo: z.custom<LogoChange>(),
    }),
    { defaultValues: { primaryColor, accentColor, logo: 'unchanged' } },
  );
}
