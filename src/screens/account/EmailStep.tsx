import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { FormTextField } from '../../components/TextField';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlaces } from '../../store/places/placeSelectors';
import { requestSignInCode } from '../../store/session/signInThunks';
import { EMAIL_INPUT_PROPS, emailSchema } from './emailInput';
import { SignInStep } from './SignInStep';
import { useRequestForm } from './useRequestForm';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const deviceAccount = useAppSelector((state) => state.session.account);
  const publicPlaceCount = useAppSelector(selectPlaces).filter((place) => !place.isPrivate).length;
  const { control, isSubmitting, submitForm } = useRequestForm(
    emailSchema,
    initialEmail,
    async (email) => {
      // On Android, the next step avoids the keyboard only if it sees the keyboard open.
      Keyboard.dismiss();
      await dispatch(requestSignInCode(email));
      onCodeSent(email);
    },
  );

  return (
    <SignInStep
      icon="earth"
      title={t('email.title')}
      message={t('email.message')}
      footer={
        <Button
          label={t('email.submit')}
          icon="mail"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        autoComplete="email"
        onSubmitEditing={submitForm}
        {...EMAIL_INPUT_PROPS}
      />
      <Notice
        icon="sync"
        message={
          deviceAccount
            ? t('email.resume', { email: deviceAccount.email })
            : t('email.firstSync', { count: publicPlaceCount })
        }
      />
    </SignInStep>
  );
}
