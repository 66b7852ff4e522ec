import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import type { Place } from '../../domain/model/place';
import { formatLocality, joinDetails } from '../../i18n/formatters';
import { CATEGORY_ICONS } from '../../styles/categories';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { CategoryCover } from '../Cover';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { Text } from '../Text';

/** The scroll offset at which the title reaches the buttons. */
const COLLAPSE_OFFSET = 40;
/** How far the first card overlaps the cover. */
const CARD_OVERLAP = 22;
const WATERMARK_SIZE = 64;
const LONG_NAME_LENGTH = 40;

interface PlacePageProps {
  place: Place;
  /** `IconButton`s with the `cover` variant. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** The first child overlaps the cover, so it should be a card. */
  children: ReactNode;
}

/** A place's cover with its details below. The buttons stay at the top while the page scrolls. */
export function PlacePage({ place, actions, footer, children }: PlacePageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const barTop = Math.max(useSafeAreaInsets().top, spacing.md) + spacing.xs;

  return (
    <Screen isScrollable={false} footer={footer}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.bar, { paddingTop: barTop }]}>
        {isCollapsed && (
          <CategoryCover
            category={place.category}
            seed={place.id}
            style={StyleSheet.absoluteFill}
          />
        )}
        <IconButton
          variant="cover"
          icon="arrow-back"
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
        <Text
          aria-hidden
          variant="heading"
          color="onCover"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.fill}
        >
          {isCollapsed && place.name}
        </Text>
        {actions}
      </View>
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
      >
        <PlaceCover place={place} topInset={barTop + MIN_TOUCH_SIZE} />
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

function PlaceCover({ place, topInset }: { place: Place; topInset: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { id, name, category, status } = place;
  const textProps = { color: 'onCover', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;
  return (
    <CategoryCover
      category={category}
      seed={id}
      style={[styles.cover, { paddingTop: topInset + COLLAPSE_OFFSET }]}
    >
      <Ionicons
        aria-hidden
        name={CATEGORY_ICONS[category]}
        size={WATERMARK_SIZE}
        color={colors.onCover}
        style={[styles.watermark, { top: topInset + spacing.md }]}
      />
      <Text variant="overline" {...textProps}>
        {joinDetails(t(`categories.${category}`), t(`statuses.${status}`))}
      </Text>
      <Text
        role="heading"
        variant={name.length > LONG_NAME_LENGTH ? 'title' : 'display'}
        selectable
        {...textProps}
      >
        {name}
      </Text>
      <Text {...textProps}>{formatLocality(place)}</Text>
    </CategoryCover>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  cover: { gap: 2, paddingHorizontal: 20, paddingBottom: CARD_OVERLAP + spacing.md },
  watermark: { position: 'absolute', right: spacing.xxl, opacity: 0.22 },
  content: {
    gap: spacing.md,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
