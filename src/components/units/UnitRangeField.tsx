import { useMemo, type ReactElement } from 'react';
import {
  useWatch,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseUnitRanges } from '../../domain';
import { FormTextField } from '../forms/FormTextField';

const LEADING_SAMPLE_COUNT = 3;

interface UnitRangeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  onSubmitEditing: () => void;
}

/** Returns "101, 102, 103 … 224". */
function formatSample(unitNumbers: string[]): string {
  if (unitNumbers.length <= LEADING_SAMPLE_COUNT + 1) {
    return unitNumbers.join(', ');
  }
  return `${unitNumbers.slice(0, LEADING_SAMPLE_COUNT).join(', ')} … ${unitNumbers.at(-1)}`;
}

/** A field for unit numbers and ranges. Its hint shows the units that the text stands for. */
export function UnitRangeField<Values extends FieldValues, Output>(
  props: UnitRangeFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('units');
  const text: string = useWatch({ control: props.control, name: props.name });
  const { unitNumbers } = useMemo(() => parseUnitRanges(text), [text]);
  return (
    <FormTextField
      {...props}
      label={t('ranges.label')}
      placeholder="101-124, 201-224"
      hint={
        unitNumbers?.length
          ? t('ranges.result', {
              count: unitNumbers.length,
              sample: formatSample(unitNumbers),
            })
          : t('ranges.hint')
      }
      icon="home-outline"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
