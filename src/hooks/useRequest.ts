import debounce from 'lodash.debounce';
import { useEffect, useEffectEvent, useState } from 'react';

interface Outcome<Response> {
  key: string;
  status: 'loaded' | 'failed';
  response: Response | null;
}

/**
 * Calls `sendRequest` once `key` has been unchanged for `debounceMs`. Another key aborts the request,
 * and a null key sends none. While `status` is `loading`, `response` is that of the previous key.
 */
export function useRequest<Response>(
  key: string | null,
  sendRequest: (signal: AbortSignal) => Promise<Response>,
  debounceMs = 0,
) {
  const [outcome, setOutcome] = useState<Outcome<Response> | null>(null);
  if (key === null && outcome) setOutcome(null);
  const settledStatus = outcome?.key === key ? outcome.status : null;
  const pendingKey = settledStatus ? null : key;

  const settleRequest = useEffectEvent(async (requestKey: string, signal: AbortSignal) => {
    const result = await sendRequest(signal).then(
      (response) => ({ status: 'loaded', response }) as const,
      () => ({ status: 'failed', response: null }) as const,
    );
    if (!signal.aborted) setOutcome({ key: requestKey, ...result });
  });

  useEffect(() => {
    if (pendingKey === null) return undefined;
    const controller = new AbortController();
    const startRequest = debounce(
      () => void settleRequest(pendingKey, controller.signal),
      debounceMs,
    );
    startRequest();
    return () => {
      startRequest.cancel();
      controller.abort();
    };
  }, [pendingKey, debounceMs]);

  return {
    status: key === null ? 'idle' : (settledStatus ?? 'loading'),
    response: outcome?.response ?? null,
    retry: () => setOutcome(null),
  } as const;
}
