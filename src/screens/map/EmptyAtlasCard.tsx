import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BrandCover } from '../../components/Cover';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radius, spacing } from '../../styles/tokens';

const ILLUSTRATION_SIZE = 56;

export function EmptyAtlasCard() {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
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
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  card: { flexShrink: 1, padding: 14, boxShadow: shadows.floating },
  content: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  texts: { flex: 1, gap: 2 },
}));
