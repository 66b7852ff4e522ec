import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../contexts/FeedbackContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { deferredLinksRetried } from '../store/links/deferredLinksSlice';
import { selectNextLink } from '../store/links/linkSelectors';
import { expandQueuedLink } from '../store/links/linkThunks';

const RETRY_DELAY_MS = 60_000;
/** These screens show a link's progress themselves. */
const IMPORT_ROUTE_NAMES = ['ImportLink', 'ImportQueue', 'SignIn'];

/** Expands the queued short links, one at a time, whenever the user is signed in and online. */
export function useLinkExpansion(): void {
  const { t } = useTranslation('importLink');
  const navigation = useNavigation();
  const navigationContainer = use(NavigationContainerRefContext);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const nextLink = useAppSelector(selectNextLink);
  const hasDeferredLinks = useAppSelector((state) => state.deferredLinkIds.length > 0);

  const announceReadyLink = useEffectEvent(() => {
    if (IMPORT_ROUTE_NAMES.includes(navigationContainer?.getCurrentRoute()?.name ?? '')) return;
    showToast({
      message: t('ready.message'),
      action: { label: t('ready.review'), onPress: () => navigation.navigate('ImportQueue') },
    });
  });

  useEffect(() => {
    if (!nextLink) return undefined;
    const controller = new AbortController();
    void dispatch(expandQueuedLink(nextLink, controller.signal)).then((isReady) => {
      if (isReady) announceReadyLink();
    });
    return () => controller.abort();
  }, [dispatch, nextLink]);

  useEffect(() => {
    if (!hasDeferredLinks) return undefined;
    const timer = setTimeout(() => dispatch(deferredLinksRetried()), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, hasDeferredLinks]);
}
