import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { string } from 'yup';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { i18next } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { verifySignInCode, type VerifiedSignIn } from '../../store/session/signInThunks';
import { COMPACT_FONT_SCALE, fontFamilies } from '../../styles/tokens';
import { ResendButton } from './ResendButton';
import { SignInStep } from './SignInStep';
import { useRequestForm } from './useRequestForm';

const CODE_LENGTH = 6;

const codeSchema = string()
  .defined()
  .length(CODE_LENGTH, () => i18next.t('code.incomplete', { ns: 'account' }));

interface CodeStepProps {
  email: string;
  onVerified: (signIn: VerifiedSignIn) => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onVerified, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { control, isSubmitting, resetForm, submitForm } = useRequestForm(
    codeSchema,
    '',
    async (code) => onVerified(await dispatch(verifySignInCode(email, code))),
  );
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'text' });

  // `maxLength` would cut a pasted "123 456" before its space is removed.
  function changeCode(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) submitForm();
  }

  return (
    <SignInStep
      icon="mail-unread"
      title={t('code.title')}
      message={t('code.message', { email })}
      footer={<Button label={t('signIn')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <TextField
        label={t('code.label')}
        value={value}
        error={fieldState.error?.message}
        onChangeText={changeCode}
        onSubmitEditing={submitForm}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        inputStyle={styles.code}
      />
      <View>
        <ResendButton email={email} onResent={resetForm} />
        <Button
          variant="neutralText"
          size="compact"
          label={t('code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fontFamilies.semibold, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
});
