import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { ImportBatch } from '../../store/files/importPlaces';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedImports } from '../../store/importQueue/importQueueSelectors';
import { selectPlacesById } from '../../store/places/placeSelectors';
import { selectIsSignedIn } from '../../store/session/sessionSelectors';

interface ImportResultProps {
  fileName: string;
  batch: ImportBatch;
  onUndo: () => void;
  onOpenMap: () => void;
}

/** The counts follow the store, because geocoding locates the batch's rows in the background. */
export function ImportResult({ fileName, batch, onUndo, onOpenMap }: ImportResultProps) {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const placesById = useAppSelector(selectPlacesById);
  const batchIds = new Set(batch.queuedImports.map((item) => item.id));
  const queuedCount = useAppSelector(selectQueuedImports).filter((item) =>
    batchIds.has(item.id),
  ).length;
  const approximateCount = batch.places.filter(
    ({ id }) => placesById.get(id)?.isApproximate,
  ).length;
  const uncategorizedCount = batch.places.filter(
    ({ id }) => placesById.get(id)?.category === 'Other',
  ).length;
  const hasVisitedPlaces = batch.places.some((place) => place.status === 'visited');
  const importedCount =
    batch.places.length + batch.queuedImports.filter((item) => item.kind === 'row').length;
  const canRefineAfterSignIn = !isSignedIn && batch.places.some((place) => !place.isPrivate);
  const signInAction = { label: t('result.signIn'), onPress: () => navigation.navigate('SignIn') };

  return (
    <Screen
      header={<Header title={t('start.title')} hasBackButton />}
      footer={
        <>
          <Button icon="map" label={t('openMap')} onPress={onOpenMap} />
          <Button variant="text" label={t('result.undo')} onPress={onUndo} />
        </>
      }
    >
      <EmptyState
        isCompact
        icon="checkmark-done"
        title={t('result.title', { count: importedCount })}
        message={t('result.from', { fileName })}
      />
      {queuedCount > 0 && (
        <Notice
          tone="accent"
          icon="help-circle"
          title={t('result.queued', { count: queuedCount })}
          message={t('result.queuedMessage')}
          action={{ label: t('result.review'), onPress: () => navigation.navigate('ImportQueue') }}
        />
      )}
      {approximateCount > 0 && (
        <Notice
          icon="locate"
          title={t('result.approximate', { count: approximateCount })}
          message={t(canRefineAfterSignIn ? 'result.refineSignedOut' : 'result.refineSignedIn')}
          action={canRefineAfterSignIn ? signInAction : undefined}
        />
      )}
      {canRefineAfterSignIn && approximateCount === 0 && uncategorizedCount > 0 && (
        <Notice
          icon="pricetag"
          title={t('result.uncategorized', { count: uncategorizedCount })}
          message={t('result.uncategorizedMessage')}
          action={signInAction}
        />
      )}
      {hasVisitedPlaces && (
        <Notice
          icon="trophy"
          message={t('result.rankMessage')}
          action={{ label: t('result.rank'), onPress: () => navigation.navigate('RankVisited') }}
        />
      )}
    </Screen>
  );
}
