import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORIES, type Category } from '../domain/model/place';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { COMPACT_FONT_SCALE, radius, spacing } from '../styles/tokens';
import { BottomSheet } from './BottomSheet';
import { CategoryTile } from './CategoryTile';
import { SelectField } from './Field';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface CategoryPickerProps {
  value: Category;
  onChange: (category: Category) => void;
}

/** A form field that opens a `CategorySheet`. */
export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('category')}
        value={t(`categories.${value}`)}
        leading={<CategoryTile category={value} size={36} />}
        onPress={() => setIsOpen(true)}
      />
      <CategorySheet
        isVisible={isOpen}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface CategorySheetProps {
  isVisible: boolean;
  value?: Category;
  onChange: (category: Category) => void;
  onClose: () => void;
}

export function CategorySheet({ isVisible, value, onChange, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheet isVisible={isVisible} title={t('category')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('category')} style={styles.grid}>
        {CATEGORIES.map((category) => (
          <PressableScale
            key={category}
            role="radio"
            aria-checked={category === value}
            onPress={() => {
              onClose();
              onChange(category);
            }}
            style={[styles.option, category === value && styles.selected]}
          >
            <CategoryTile category={category} />
            <Text variant="label" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t(`categories.${category}`)}
            </Text>
          </PressableScale>
        ))}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '25%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.surface },
}));
