import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { VIBES, type Vibe } from '../../../domain/model/datePlan';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useWidthClass } from '../../../hooks/useWidthClass';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../../styles/tokens';

const VIBE_ICONS: Record<Vibe, IconName> = {
  cozy: 'flame',
  active: 'bicycle',
  foodie: 'restaurant',
  cultural: 'color-palette',
  nightOut: 'moon',
};

interface VibePickerProps {
  value: Vibe;
  onChange: (vibe: Vibe) => void;
}

export function VibePicker({ value, onChange }: VibePickerProps) {
  const { t } = useTranslation('dates');
  const { haptics } = useAdapters();
  const styles = useStyles();
  const hasEqualTiles = useWidthClass() === 'regular';
  return (
    <View role="radiogroup" aria-label={t('vibe')} style={styles.row}>
      {VIBES.map((vibe) => {
        const isSelected = vibe === value;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <PressableScale
            key={vibe}
            role="radio"
            aria-label={t(`vibes.${vibe}`)}
            aria-checked={isSelected}
            onPress={() => {
              haptics.play('selection');
              onChange(vibe);
            }}
            style={[
              styles.tile,
              hasEqualTiles && styles.equalTile,
              isSelected && styles.selectedTile,
            ]}
          >
            <Icon name={VIBE_ICONS[vibe]} size={22} color={color} />
            <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t(`vibes.${vibe}`)}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 9,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  equalTile: { flexBasis: 0 },
  selectedTile: { backgroundColor: colors.primary },
}));
