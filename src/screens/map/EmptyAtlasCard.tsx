import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { BrandCover } from '../../components/Cover';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radius, spacing } from '../../styles/tokens';
import { FloatingCard } from './FloatingCard';

const ILLUSTRATION_SIZE = 56;

export function EmptyAtlasCard() {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  return (
    <FloatingCard>
      <View style={styles.row}>
        <BrandCover seed="atlas" style={styles.illustration}>
          <Icon name="location" size={26} color="onHeader" />
        </BrandCover>
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {t('empty.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('empty.mapHint')}
          </Text>
        </View>
      </View>
      <Button
        size="compact"
        variant="secondary"
        icon="download-outline"
        label={t('empty.importFile')}
        onPress={() => navigation.navigate('FileImport')}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  texts: { flex: 1, gap: 2 },
});
