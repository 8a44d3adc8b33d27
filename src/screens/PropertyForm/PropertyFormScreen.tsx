import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryBoundary,
  Screen,
  SkeletonList,
  useToast,
} from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import {
  useCreateProperty,
  usePropertySetup,
  useUpdateProperty,
} from '../../services/propertySetupQueries';
import type { RootScreenProps } from '../../types/navigation';
import { PropertyForm } from './components/PropertyForm';
import { getEmptyValues, getStoredValues } from './propertyFormSchema';

type NavigationProps = Pick<RootScreenProps<'PropertyForm'>, 'navigation'>;

function NewProperty({ navigation }: NavigationProps): ReactElement {
  const { t } = useTranslation('properties');
  const { company } = useCurrentUser();
  const { mutateAsync: createProperty } = useCreateProperty();
  return (
    <PropertyForm
      title={t('form.newTitle')}
      defaultValues={getEmptyValues(company.timezone)}
      onSubmit={async input => {
        const { id } = await createProperty(input);
        navigation.replace('PropertySetup', { propertyId: id });
      }}
    />
  );
}

function StoredProperty({
  navigation,
  propertyId,
}: NavigationProps & { propertyId: string }): ReactElement {
  const { t } = useTranslation('properties');
  const { showToast } = useToast();
  const query = usePropertySetup(propertyId);
  const { mutateAsync: updateProperty } = useUpdateProperty(propertyId);
  if (!query.data) {
    return (
      <Screen title={t('form.editTitle')} onBack={navigation.goBack}>
        <QueryBoundary query={query} skeleton={<SkeletonList shape="row" />}>
          {() => null}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <PropertyForm
      title={t('form.editTitle')}
      defaultValues={getStoredValues(query.data)}
      onSubmit={async input => {
        await updateProperty(input);
        showToast(t('form.saved'));
        navigation.goBack();
      }}
    />
  );
}

export function PropertyFormScreen({
  navigation,
  route,
}: RootScreenProps<'PropertyForm'>): ReactElement {
  return route.params ? (
    <StoredProperty
      navigation={navigation}
      propertyId={route.params.propertyId}
    />
  ) : (
    <NewProperty navigation={navigation} />
  );
}
