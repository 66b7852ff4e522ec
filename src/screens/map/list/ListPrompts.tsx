import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsGroup } from '../../../components/SettingsGroup';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAppSelector } from '../../../store/hooks';
import { selectUnrankedPlaces } from '../../../store/ranking/rankingSelectors';
import { spacing } from '../../../styles/tokens';
import { ImportChips } from '../ImportChips';

export function ListPrompts() {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const unrankedCount = useAppSelector((state) => selectUnrankedPlaces(state).length);
  return (
    <View style={styles.container}>
      <ImportChips />
      {unrankedCount > 0 && (
        <SettingsGroup>
          <SettingsRow
            icon="trophy"
            label={t('list.rankVisited')}
            description={t('list.unrankedCount', { count: unrankedCount })}
            onPress={() => navigation.navigate('RankVisited')}
          />
        </SettingsGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs, marginBottom: spacing.sm } });
