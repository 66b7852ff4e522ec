import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';
import type { Category } from '../domain/model/place';
import { getCategoryGradient, type Gradient } from '../styles/categories';
import { CONTOUR_VIEW_HEIGHT, CONTOUR_VIEW_WIDTH, createContourPath } from './contourPath';

const BRAND_SEED = 'pinfolio';
const TOP_LEFT = { x: 0, y: 0 };
const TOP_RIGHT = { x: 1, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface CoverProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

interface ContourBackgroundProps extends CoverProps {
  gradient: Gradient;
  gradientEnd: { x: number; y: number };
  lineColor: string;
  seed: string;
}

function ContourBackground({
  gradient,
  gradientEnd,
  lineColor,
  seed,
  style,
  children,
}: ContourBackgroundProps) {
  const path = useMemo(() => createContourPath(seed), [seed]);
  return (
    <View style={[styles.container, { backgroundColor: gradient[0] }, style]}>
      <LinearGradient
        aria-hidden
        colors={gradient}
        start={TOP_LEFT}
        end={gradientEnd}
        style={styles.background}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${CONTOUR_VIEW_WIDTH} ${CONTOUR_VIEW_HEIGHT}`}
          preserveAspectRatio="xMaxYMin slice"
        >
          <Path d={path} fill="none" stroke={lineColor} vectorEffect="non-scaling-stroke" />
        </Svg>
      </LinearGradient>
      {children}
    </View>
  );
}

/** The turquoise-to-sand gradient with contour lines. Its content uses the `onHeader` color. */
export function BrandCover({ seed = BRAND_SEED, ...props }: CoverProps & { seed?: string }) {
  const { colors } = useTheme();
  return (
    <ContourBackground
      gradient={[colors.headerGradientStart, colors.headerGradientEnd]}
      gradientEnd={TOP_RIGHT}
      lineColor={colors.headerContour}
      seed={seed}
      {...props}
    />
  );
}

/** A category's gradient, with contour lines varied by `seed`. Its content uses `onCover`. */
export function CategoryCover({
  category,
  ...props
}: CoverProps & { category: Category; seed: string }) {
  const { colors } = useTheme();
  return (
    <ContourBackground
      gradient={getCategoryGradient(category)}
      gradientEnd={BOTTOM_RIGHT}
      lineColor={colors.coverContour}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
