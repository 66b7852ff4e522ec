import { useTranslation } from 'react-i18next';
import { string } from 'yup';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/TextField';
import { i18next } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { renameAccount } from '../../store/session/accountThunks';
import { useRequestForm } from '../account/useRequestForm';

const MAX_DISPLAY_NAME_LENGTH = 60;

const displayNameSchema = string()
  .trim()
  .required(() => i18next.t('account.nameRequired', { ns: 'settings' }))
  .max(MAX_DISPLAY_NAME_LENGTH, ({ max }) =>
    i18next.t('account.nameTooLong', { ns: 'settings', max }),
  );

interface DisplayNameSheetProps {
  displayName: string;
  isVisible: boolean;
  onClose: () => void;
}

export function DisplayNameSheet({ displayName, isVisible, onClose }: DisplayNameSheetProps) {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const { control, isSubmitting, submitForm } = useRequestForm(
    displayNameSchema,
    displayName,
    async (newName) => {
      await dispatch(renameAccount(newName));
      onClose();
    },
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('account.nameTitle')}
      onClose={onClose}
      footer={
        <Button label={t('common:actions.save')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('account.nameLabel')}
        hint={t('account.nameHint')}
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
