import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/FeedbackContext';
import { useAppDispatch } from '../../store/hooks';
import { requestSignInCode } from '../../store/session/signInThunks';
import { useRequestAction } from './useRequestAction';

const RESEND_DELAY_SECONDS = 30;
const SECOND_MS = 1000;

export function ResendButton({ email, onResent }: { email: string; onResent: () => void }) {
  const { t } = useTranslation('account');
  const { clock } = useAdapters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isPending, runRequest } = useRequestAction();
  const [sentAt, setSentAt] = useState(() => clock.now().getTime());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  const isWaiting = remainingSeconds > 0;

  // Reads the clock instead of counting ticks, because timers pause while the user is in a mail app.
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((clock.now().getTime() - sentAt) / SECOND_MS)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [clock, isWaiting, sentAt]);

  async function resendCode() {
    await dispatch(requestSignInCode(email));
    setSentAt(clock.now().getTime());
    setElapsedSeconds(0);
    showToast({ message: t('code.resent') });
    onResent();
  }

  return (
    <Button
      variant="text"
      size="compact"
      label={isWaiting ? t('code.resendIn', { seconds: remainingSeconds }) : t('code.resend')}
      isDisabled={isWaiting}
      isLoading={isPending}
      onPress={() => runRequest(resendCode)}
    />
  );
}
