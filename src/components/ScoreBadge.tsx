import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { Category } from '../domain/model/place';
import { useFormatters } from '../hooks/useFormatters';
import { getCategoryGradient } from '../styles/categories';
import { fontFamilies, radius } from '../styles/tokens';
import { Text } from './Text';

const HIGH_SCORE = 7;
const FONT_SIZE_RATIO = 0.34;

interface ScoreBadgeProps {
  score: number;
  size?: number;
  /** Draws the badge white, for use on the cover of this category. */
  coverCategory?: Category;
}

export function ScoreBadge({ score, size = 42, coverCategory }: ScoreBadgeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formattedScore = useFormatters().formatScore(score);
  const fontSize = Math.round(size * FONT_SIZE_RATIO);

  function getBadgeColors() {
    if (coverCategory)
      return { backgroundColor: colors.onCover, color: getCategoryGradient(coverCategory)[1] };
    if (score >= HIGH_SCORE) return { backgroundColor: colors.primary, color: colors.onPrimary };
    return { backgroundColor: colors.primaryContainer, color: colors.primary };
  }
  const { backgroundColor, color } = getBadgeColors();

  return (
    <View
      accessible
      role="img"
      aria-label={t('score', { score: formattedScore })}
      style={[styles.badge, { width: size, height: size, backgroundColor }]}
    >
      <Text
        maxFontSizeMultiplier={1}
        style={[styles.score, { color, fontSize, lineHeight: fontSize + 6 }]}
      >
        {formattedScore}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  score: { fontFamily: fontFamilies.bold },
});
