import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  BottomSheet,
  Button,
  FormTextField,
  ListRow,
} from '../../../components';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { UserDetail } from '../../../services/userQueries';
import { nameSchema } from '../../../utils/fieldSchemas';
import { useSaveUser } from '../hooks/useSaveUser';

const renameSchema = z.object({ displayName: nameSchema });

export function NameRow({ user }: { user: UserDetail }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const { saveUser, isSaving } = useSaveUser(user.id, closeSheet);
  const { control, handleSubmit } = useValidatedForm(renameSchema, {
    values: { displayName: user.displayName },
  });
  const submitForm = handleSubmit(changes =>
    saveUser(changes, t('person.nameSaved')),
  );
  return (
    <>
      <ListRow
        icon="person"
        iconColor="noBin"
        title={t('name')}
        subtitle={user.displayName}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('person.editName')}
        onClose={closeSheet}
        footer={
          <Button
            label={t('common:actions.save')}
            loading={isSaving}
            onPress={submitForm}
          />
        }
      >
        <FormTextField
          control={control}
          name="displayName"
          label={t('name')}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </BottomSheet>
    </>
  );
}
