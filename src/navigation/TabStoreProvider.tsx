import { useNavigationState } from '@react-navigation/native';
import type { Store } from '@reduxjs/toolkit';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

/** Returns a view of `store` whose subscribers are notified only while `forwardUpdates` is active. */
function createStoreView(store: Store) {
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  /** Reports any missed update at once. Returns the function that stops forwarding. */
  function forwardUpdates() {
    notifyListeners();
    return store.subscribe(notifyListeners);
  }

  return { store: { ...store, subscribe }, forwardUpdates };
}

/**
 * Tabs stay mounted, so each write would run the selectors of all five; `freezeOnBlur` stops only
 * their rendering. Below this provider, a hidden tab gets no store updates until it is selected.
 */
export function TabStoreProvider({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}) {
  const appStore = useStore();
  const { store, forwardUpdates } = useMemo(() => createStoreView(appStore), [appStore]);
  // Unlike focus, this stays true below a stack screen, where a back gesture reveals the tab.
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  useLayoutEffect(() => (isSelected ? forwardUpdates() : undefined), [isSelected, forwardUpdates]);
  return <Provider store={store}>{children}</Provider>;
}
