import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { OfflineBar } from '../../components/OfflineBar';
import { Screen } from '../../components/Screen';
import { joinDetails } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectPartnerPlacesById } from '../../store/places/placeSelectors';
import { selectPartner, selectSyncStatus } from '../../store/session/sessionSelectors';
import { spacing } from '../../styles/tokens';
import { PartnerListPlaceholder } from './PartnerListPlaceholder';
import { PartnerPlaceList } from './PartnerPlaceList';

export function PartnerLocationsScreen() {
  const { t } = useTranslation('partner');
  const partner = useAppSelector(selectPartner);
  const placeCount = useAppSelector((state) => selectPartnerPlacesById(state).size);
  const hasSyncFailed = useAppSelector((state) => selectSyncStatus(state) === 'failed');

  const subtitle = partner
    ? joinDetails(partner.displayName, t('placeCount', { count: placeCount }))
    : undefined;
  const header = (
    <>
      <Header title={t('locationsTitle')} subtitle={subtitle} hasBackButton />
      <OfflineBar message={t('list.offline')} />
    </>
  );

  if (!partner || placeCount === 0) {
    return (
      <Screen header={header}>
        <PartnerListPlaceholder />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      {hasSyncFailed && (
        <Notice
          tone="neutral"
          icon="cloud-offline"
          message={t('list.syncFailed')}
          style={styles.notice}
        />
      )}
      <PartnerPlaceList partnerName={partner.displayName} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
