import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import {
  useForm,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function getMinimumMessage(
  origin: string,
  minimum: number,
  t: TFunction,
): string {
  if (origin === 'string') {
    return t('validation.minLength', { minimum });
  }
  return t(origin === 'array' ? 'validation.minItems' : 'validation.minValue', {
    minimum,
  });
}

function getMaximumMessage(
  origin: string,
  maximum: number,
  t: TFunction,
): string {
  if (origin === 'string') {
    return t('validation.maxLength', { maximum });
  }
  return t(origin === 'array' ? 'validation.maxItems' : 'validation.maxValue', {
    maximum,
  });
}

function getIssueMessage(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return t('validation.required');
  }
  switch (issue.code) {
    case 'too_small':
      return getMinimumMessage(issue.origin, Number(issue.minimum), t);
    case 'too_big':
      return getMaximumMessage(issue.origin, Number(issue.maximum), t);
    case 'invalid_format':
      return t(
        issue.format === 'email' ? 'validation.email' : 'validation.invalid',
      );
    case 'invalid_type':
      return t(
        issue.expected === 'number'
          ? 'validation.number'
          : 'validation.invalid',
      );
    default:
      return t('validation.invalid');
  }
}

/** `useForm` validated by `schema`. A rule without its own message gets a translated default. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options: Omit<
    UseFormProps<NoInfer<Input>, unknown, NoInfer<Output>>,
    'resolver'
  >,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    ...options,
    resolver: zodResolver(schema, {
      error: issue => getIssueMessage(issue, t),
    }),
  });

  // Errors are stored as text, so a change of language needs another validation.
  const translateErrors = useEffectEvent(() => {
    if (form.formState.isSubmitted) {
      void form.trigger();
    }
  });
  useEffect(() => translateErrors(), [t]);

  return form;
}
