import { createContext, use, useCallback, useMemo, useState, type ReactNode } from 'react';

interface OverlayState {
  isOverlayOpen: boolean;
  /** Counts an overlay as open until the returned function is called. */
  registerOverlay: () => () => void;
}

const OverlayStateContext = createContext<OverlayState | null>(null);

export function OverlayStateProvider({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, []);
  const isOverlayOpen = openCount > 0;
  const state = useMemo(
    () => ({ isOverlayOpen, registerOverlay }),
    [isOverlayOpen, registerOverlay],
  );
  return <OverlayStateContext value={state}>{children}</OverlayStateContext>;
}

export function useOverlayState(): OverlayState {
  const state = use(OverlayStateContext);
  if (!state) throw new Error('useOverlayState requires an OverlayStateProvider.');
  return state;
}
