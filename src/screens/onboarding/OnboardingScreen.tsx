import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { BrandCover } from '../../components/Cover';
import { StepIndicator } from '../../components/StepIndicator';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferences/preferencesSlice';
import { COMPACT_FONT_SCALE, radius, spacing } from '../../styles/tokens';
import { PlanIllustration, RankIllustration, SaveIllustration } from './illustrations';

const SLIDES = [
  { key: 'save', Illustration: SaveIllustration },
  { key: 'rank', Illustration: RankIllustration },
  { key: 'plan', Illustration: PlanIllustration },
] as const;

export function OnboardingScreen({ navigation }: StackScreenProps<'Onboarding'>) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);

  function finishOnboarding(...routeNames: ['Tabs'] | ['Tabs', 'FileImport']) {
    dispatch(preferencesChanged({ isOnboardingComplete: true }));
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map((name) => ({ name })),
    });
  }

  function showNextSlide() {
    pagerRef.current?.scrollTo({ x: (slideIndex + 1) * width, animated: !isMotionReduced });
  }

  return (
    <View style={[styles.screen, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        contentContainerStyle={styles.pages}
      >
        {SLIDES.map(({ key, Illustration }, index) => (
          <ScrollView
            key={key}
            aria-hidden={index !== slideIndex}
            bounces={false}
            style={{ width }}
            contentContainerStyle={styles.slide}
          >
            <BrandCover seed={key} style={[styles.cover, { paddingTop: insets.top }]}>
              <Illustration />
            </BrandCover>
            <View style={styles.texts}>
              <Text
                role="heading"
                variant="display"
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {t(`slides.${key}.title`)}
              </Text>
              <Text color="textSecondary" align="center">
                {t(`slides.${key}.message`)}
              </Text>
            </View>
          </ScrollView>
        ))}
      </ScrollView>
      <StepIndicator
        currentStep={slideIndex + 1}
        stepCount={SLIDES.length}
        label={t('progress', { number: slideIndex + 1, total: SLIDES.length })}
      />
      {slideIndex < SLIDES.length - 1 ? (
        <View style={styles.actions}>
          <Button label={t('next')} onPress={showNextSlide} />
          <Button
            label={t('skip')}
            variant="neutralText"
            onPress={() => finishOnboarding('Tabs')}
          />
        </View>
      ) : (
        <View style={styles.actions}>
          <Button label={t('start')} onPress={() => finishOnboarding('Tabs')} />
          <Button
            label={t('import')}
            icon="download-outline"
            variant="text"
            onPress={() => finishOnboarding('Tabs', 'FileImport')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  pages: { height: '100%' },
  slide: { flexGrow: 1 },
  cover: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  texts: {
    minHeight: 176,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
