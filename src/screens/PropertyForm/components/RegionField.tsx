import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipRow, ChoiceChip, TextField } from '../../../components';
import { useAllProperties } from '../../../services/propertyQueries';
import { listRegions } from '../../../utils/regions';
import type { PropertyFieldProps } from '../propertyFormSchema';

/** Offers the company's regions, so that one region is not spelled in two ways. */
export function RegionField({ control }: PropertyFieldProps): ReactElement {
  const { t } = useTranslation('properties');
  const { field, fieldState } = useController({ control, name: 'region' });
  const { data: properties = [] } = useAllProperties();
  const regions = listRegions(properties);
  return (
    <>
      <TextField
        ref={field.ref}
        label={t('form.region')}
        error={fieldState.error?.message}
        icon="map-outline"
        autoCapitalize="words"
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
      />
      {regions.length > 0 && (
        <ChipRow>
          {regions.map(region => (
            <ChoiceChip
              key={region}
              label={region}
              selected={region === field.value.trim()}
              onPress={() => field.onChange(region)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
