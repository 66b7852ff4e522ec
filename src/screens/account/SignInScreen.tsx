import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/FeedbackContext';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  cancelSignIn,
  completeSignIn,
  type VerifiedSignIn,
} from '../../store/session/signInThunks';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { OtherAccountStep } from './OtherAccountStep';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const { t } = useTranslation('account');
  const { haptics } = useAdapters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const deviceEmail = useAppSelector((state) => state.session.account?.email);
  const [email, setEmail] = useState(deviceEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [pendingSignIn, setPendingSignIn] = useState<VerifiedSignIn | null>(null);
  const isAdoptedRef = useRef(false);

  // Leaving the choice of accounts in any way revokes the session that the server has issued.
  useEffect(() => {
    if (!pendingSignIn) return;
    return navigation.addListener('beforeRemove', () => {
      if (!isAdoptedRef.current) dispatch(cancelSignIn(pendingSignIn));
    });
  }, [dispatch, navigation, pendingSignIn]);

  async function adoptSession(signIn: VerifiedSignIn) {
    isAdoptedRef.current = true;
    await dispatch(completeSignIn(signIn));
    haptics.play('success');
    showToast({ message: t('signedIn', { email: signIn.account.email }) });
    if (navigation.isFocused()) navigation.goBack();
  }

  async function handleVerified(signIn: VerifiedSignIn) {
    if (!navigation.isFocused()) dispatch(cancelSignIn(signIn));
    else if (signIn.otherAccount) setPendingSignIn(signIn);
    else await adoptSession(signIn);
  }

  function handleCodeSent(recipientEmail: string) {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  if (pendingSignIn?.otherAccount) {
    return (
      <OtherAccountStep
        email={pendingSignIn.account.email}
        previousEmail={pendingSignIn.otherAccount.email}
        onContinue={() => adoptSession(pendingSignIn)}
        onCancel={() => navigation.goBack()}
      />
    );
  }
  if (isCodeSent)
    return (
      <CodeStep
        email={email}
        onVerified={handleVerified}
        onChangeEmail={() => setIsCodeSent(false)}
      />
    );
  return <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />;
}
