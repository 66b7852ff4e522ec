import { useEffect } from 'react';

import { useAppDispatch } from '../store/hooks';
import { startSync } from '../store/sync/startSync';

export function useBackgroundSync(): void {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(startSync()), [dispatch]);
}
