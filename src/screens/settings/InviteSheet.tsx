import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { FormTextField } from '../../components/TextField';
import { useAppDispatch } from '../../store/hooks';
import { invitePartner } from '../../store/partner/partnerThunks';
import { EMAIL_INPUT_PROPS, emailSchema } from '../account/emailInput';
import { useRequestForm } from '../account/useRequestForm';

export function InviteSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation('partner');
  const dispatch = useAppDispatch();
  const { control, isSubmitting, submitForm } = useRequestForm(emailSchema, '', async (email) => {
    await dispatch(invitePartner(email));
    onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('link.invite')}
      onClose={onClose}
      footer={
        <Button
          label={t('link.send')}
          icon="paper-plane"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('link.emailLabel')}
        hint={t('link.emailHint')}
        onSubmitEditing={submitForm}
        {...EMAIL_INPUT_PROPS}
      />
      <Notice icon="lock-closed" message={t('link.privacy')} />
    </BottomSheet>
  );
}
