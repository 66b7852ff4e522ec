import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CategoryCover } from '../../components/Cover';
import { Icon, type IconName } from '../../components/Icon';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import type { Category } from '../../domain/model/place';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { CATEGORY_ICONS } from '../../styles/categories';
import { radius, spacing } from '../../styles/tokens';

const CANVAS_WIDTH = 300;
const CANVAS_HEIGHT = 240;
const ROUTE_PATH = 'M44 196C130 226 150 190 112 132S150 40 190 104S270 130 250 52';

interface PinProps {
  icon: IconName;
  /** Center of the pin on the canvas. */
  x: number;
  y: number;
  size: number;
  isWishlist?: boolean;
}

function Pin({ icon, x, y, size, isWishlist = false }: PinProps) {
  const styles = useStyles();
  const frame = { left: x - size / 2, top: y - size / 2, width: size, height: size };
  return (
    <View style={[styles.pin, isWishlist && styles.wishlistPin, frame]}>
      <Icon name={icon} size={size * 0.44} color={isWishlist ? 'onAccent' : 'onPrimary'} />
    </View>
  );
}

export function SaveIllustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.canvas}>
      <Pin icon={CATEGORY_ICONS.Cafe} x={52} y={62} size={58} />
      <Pin icon={CATEGORY_ICONS.Bar} x={244} y={40} size={54} isWishlist />
      <Pin icon={CATEGORY_ICONS.Park} x={62} y={196} size={52} isWishlist />
      <Pin icon={CATEGORY_ICONS.Museum} x={248} y={188} size={60} />
      <Pin icon={CATEGORY_ICONS.Dining} x={150} y={120} size={100} />
    </View>
  );
}

function PlaceCard({
  category,
  seed,
  score,
  tilt,
}: {
  category: Category;
  seed: string;
  score: number;
  tilt: string;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, { transform: [{ rotate: tilt }] }]}>
      <CategoryCover category={category} seed={seed} style={styles.cardCover}>
        <Icon name={CATEGORY_ICONS[category]} size={44} color="onCover" />
      </CategoryCover>
      <View style={styles.cardFooter}>
        <View style={styles.cardLine} />
        <ScoreBadge score={score} size={38} />
      </View>
    </View>
  );
}

export function RankIllustration() {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.canvas, styles.cards]}>
      <PlaceCard category="Dining" seed="left" score={9.2} tilt="-6deg" />
      <PlaceCard category="Dining" seed="right" score={6.5} tilt="6deg" />
      <View style={styles.separator}>
        <Text variant="heading" allowFontScaling={false}>
          {t('or')}
        </Text>
      </View>
    </View>
  );
}

export function PlanIllustration() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={CANVAS_WIDTH} height={CANVAS_HEIGHT}>
        <Path
          d={ROUTE_PATH}
          fill="none"
          stroke={colors.onHeader}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray={[1, 10]}
        />
      </Svg>
      <Pin icon="car" x={44} y={196} size={64} />
      <Pin icon={CATEGORY_ICONS.Cafe} x={104} y={112} size={48} />
      <Pin icon={CATEGORY_ICONS.Historic} x={206} y={122} size={48} />
      <Pin icon="heart" x={248} y={44} size={76} isWishlist />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  canvas: { width: CANVAS_WIDTH, height: CANVAS_HEIGHT },
  pin: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.onCover,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  wishlistPin: { backgroundColor: colors.accent },
  cards: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  card: {
    width: 128,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  cardCover: {
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  cardFooter: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  cardLine: { flex: 1, height: 10, borderRadius: radius.pill, backgroundColor: colors.border },
  separator: {
    position: 'absolute',
    top: 68,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
