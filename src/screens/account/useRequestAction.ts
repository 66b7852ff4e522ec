import { useState } from 'react';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/FeedbackContext';
import { getRequestErrorMessage } from './requestErrors';

/** Runs one server request at a time, and shows the cause of a failure in a toast. */
export function useRequestAction() {
  const { haptics } = useAdapters();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);

  function runRequest(sendRequest: () => Promise<unknown>): void {
    if (isPending) return;
    setIsPending(true);
    sendRequest()
      .catch((error: unknown) => {
        haptics.play('error');
        showToast({ message: getRequestErrorMessage(error), tone: 'error' });
      })
      .finally(() => setIsPending(false));
  }

  return { isPending, runRequest };
}
