import { View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { Category, PlaceStatus } from '../../domain/model/place';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { CATEGORY_ICONS } from '../../styles/categories';
import type { ColorName } from '../../styles/colors';
import { MIN_TOUCH_SIZE, radius } from '../../styles/tokens';
import { Icon } from '../Icon';

const PIN_SIZE = 36;
const SELECTED_PIN_SIZE = 48;
/** Android clips a marker to its bounds, so the frame leaves room for the shadow. */
const SHADOW_MARGIN = 8;

type PinColors = Record<'fill' | 'border' | 'icon', ColorName>;

const OWN_COLORS: Record<PlaceStatus, PinColors> = {
  visited: { fill: 'primary', border: 'onCover', icon: 'onPrimary' },
  wishlist: { fill: 'accent', border: 'onCover', icon: 'onAccent' },
};
const PARTNER_COLORS: Record<PlaceStatus, PinColors> = {
  visited: { fill: 'surface', border: 'primary', icon: 'primary' },
  wishlist: { fill: 'surface', border: 'accent', icon: 'accentText' },
};

interface PinProps {
  category: Category;
  status: PlaceStatus;
  isPartner?: boolean;
  isSelected?: boolean;
}

/** The content of a place's `MapMarker`. */
export function Pin({ category, status, isPartner = false, isSelected = false }: PinProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, border, icon } = (isPartner ? PARTNER_COLORS : OWN_COLORS)[status];
  const size = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  const frameSize = Math.max(MIN_TOUCH_SIZE, size + SHADOW_MARGIN);
  return (
    <View style={[styles.frame, { width: frameSize, height: frameSize }]}>
      <View
        style={[
          styles.pin,
          { width: size, height: size, backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        <Icon name={CATEGORY_ICONS[category]} size={size / 2 - 1} color={icon} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2.5,
    boxShadow: shadows.control,
  },
}));
