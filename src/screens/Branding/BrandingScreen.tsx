import { useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CompanyLogoContext,
  Row,
  Screen,
  UnsavedChangesGuard,
  useToast,
} from '../../components';
import { spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import {
  useUpdateBranding,
  type BrandingChanges,
} from '../../services/companyQueries';
import type { RootScreenProps } from '../../types/navigation';
import { COLOR_FIELDS, parseHexColor, type ColorField } from './brandColors';
import { BrandPreview } from './components/BrandPreview';
import { ColorEditor } from './components/ColorEditor';
import { ColorTab } from './components/ColorTab';
import { ContrastWarning } from './components/ContrastWarning';
import { LogoCard } from './components/LogoCard';
import { useBrandingForm } from './hooks/useBrandingForm';
import { usePreviewLogoUri } from './hooks/usePreviewLogoUri';

export function BrandingScreen({
  navigation,
}: RootScreenProps<'Branding'>): ReactElement {
  const { t } = useTranslation(['branding', 'common']);
  const { showToast, showErrorToast } = useToast();
  const { company } = useCurrentUser();
  const { mutateAsync: updateBranding } = useUpdateBranding();
  const [selectedField, setSelectedField] =
    useState<ColorField>('primaryColor');
  const { formState, handleSubmit, setValue, watch } = useBrandingForm();
  const values = watch();
  const logoUri = usePreviewLogoUri(values.logo);
  // An incomplete hex code falls back to the saved color.
  const getColor = (field: ColorField) =>
    parseHexColor(values[field]) ?? company[field];

  function changeColor(text: string): void {
    setValue(selectedField, text, { shouldDirty: true });
  }

  async function saveBranding(changes: BrandingChanges): Promise<void> {
    try {
      await updateBranding(changes);
      showToast(t('saved'));
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  }

  function showInvalidColor(errors: FieldErrors<BrandingChanges>): void {
    const field = errors.primaryColor ? 'primaryColor' : 'accentColor';
    setSelectedField(field);
    showToast(t('notSaved', { reason: errors[field]?.message }), 'error');
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      onBack={navigation.goBack}
      footer={
        <>
          <ContrastWarning
            color={getColor(selectedField)}
            onSelectSuggestion={changeColor}
          />
          <Button
            label={t('common:actions.save')}
            loading={formState.isSubmitting}
            onPress={handleSubmit(saveBranding, showInvalidColor)}
          />
        </>
      }
    >
      <CompanyLogoContext value={logoUri}>
        <LogoCard
          onChange={logo => setValue('logo', logo, { shouldDirty: true })}
        />
        <BrandPreview
          primaryColor={getColor('primaryColor')}
          accentColor={getColor('accentColor')}
        />
      </CompanyLogoContext>
      <Row gap={spacing.sm}>
        {COLOR_FIELDS.map(field => (
          <ColorTab
            key={field}
            label={t(field)}
            color={getColor(field)}
            isSelected={field === selectedField}
            onPress={() => setSelectedField(field)}
          />
        ))}
      </Row>
      <ColorEditor
        color={getColor(selectedField)}
        text={values[selectedField]}
        isSubmitted={formState.isSubmitted}
        onChange={changeColor}
      />
      <UnsavedChangesGuard
        enabled={formState.isDirty && !formState.isSubmitting}
      />
    </Screen>
  );
}
