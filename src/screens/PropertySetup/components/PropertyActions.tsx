import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ConfirmSheet,
  Divider,
  ListRow,
  useToast,
} from '../../../components';
import {
  usePropertyAction,
  type PropertyAction,
  type PropertySetup,
} from '../../../services/propertySetupQueries';

export function PropertyActions({
  property,
}: {
  property: PropertySetup;
}): ReactElement {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const { mutate: runAction, isPending } = usePropertyAction(property.id);
  const [requestedAction, setRequestedAction] = useState<PropertyAction | null>(
    null,
  );
  const { name, hasHistory } = property;
  const archiveAction = property.archivedAt ? 'restore' : 'archive';
  const action = requestedAction ?? archiveAction;

  function confirmAction(): void {
    runAction(action, {
      onSuccess() {
        setRequestedAction(null);
        showToast(t(`actions.${action}.result`, { name }));
        if (action === 'delete') {
          navigation.goBack();
        }
      },
      onError: showErrorToast,
    });
  }

  return (
    <Card dense>
      <ListRow
        icon={property.archivedAt ? 'arrow-undo' : 'archive'}
        iconColor={property.archivedAt ? 'success' : 'noBin'}
        title={t(`actions.${archiveAction}.label`)}
        subtitle={t(`actions.${archiveAction}.detail`)}
        trailing={null}
        onPress={() => setRequestedAction(archiveAction)}
      />
      {!hasHistory && (
        <>
          <Divider />
          <ListRow
            icon="trash"
            iconColor="error"
            title={t('actions.delete.label')}
            titleColor="error"
            subtitle={t('actions.delete.detail')}
            trailing={null}
            onPress={() => setRequestedAction('delete')}
          />
        </>
      )}
      <ConfirmSheet
        visible={requestedAction !== null}
        destructive={action !== 'restore'}
        title={t(`actions.${action}.title`, { name })}
        message={t(`actions.${action}.message`)}
        confirmLabel={t(`actions.${action}.confirm`)}
        loading={isPending}
        onConfirm={confirmAction}
        onClose={() => setRequestedAction(null)}
      />
    </Card>
  );
}
