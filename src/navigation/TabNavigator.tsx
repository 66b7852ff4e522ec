import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { useTheme } from '../contexts/ThemeContext';
import { DateIdeasScreen } from '../screens/dates/DateIdeasScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { useReviewBadgeCount } from '../screens/journal/useDueReviews';
import { MapScreen } from '../screens/map/MapScreen';
import { RankingsScreen } from '../screens/ranking/RankingsScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { spacing, typography } from '../styles/tokens';
import type { TabParamList } from './routes';
import { TabStoreProvider } from './TabStoreProvider';

const TAB_BAR_HEIGHT = 58;
const TAB_LABEL_FONT_SIZE = 11;
const TAB_LABEL_MAX_WIDTH = 72;

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Map: { active: 'map', inactive: 'map-outline' },
  Rankings: { active: 'trophy', inactive: 'trophy-outline' },
  DateIdeas: { active: 'heart', inactive: 'heart-outline' },
  Trips: { active: 'car', inactive: 'car-outline' },
  Journal: { active: 'book', inactive: 'book-outline' },
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation(['common', 'journal']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const badgeCount = useReviewBadgeCount();

  return (
    <Tab.Navigator
      screenLayout={({ route, children }) => (
        <TabStoreProvider routeKey={route.key}>{children}</TabStoreProvider>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          ...typography.label,
          fontSize: TAB_LABEL_FONT_SIZE,
          fontWeight: 'normal',
          // The longest label needs the item's padding on a narrow phone.
          maxWidth: TAB_LABEL_MAX_WIDTH,
          marginHorizontal: -spacing.sm,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']}
            color={focused ? 'primary' : 'textSecondary'}
            size={24}
          />
        ),
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Rankings" component={RankingsScreen} />
      <Tab.Screen name="DateIdeas" component={DateIdeasScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen
        name="Journal"
        component={JournalScreen}
        options={
          badgeCount > 0
            ? {
                tabBarBadge: badgeCount,
                tabBarBadgeStyle: {
                  ...typography.label,
                  lineHeight: 18,
                  color: colors.onError,
                  backgroundColor: colors.error,
                },
                tabBarAccessibilityLabel: t('journal:tabWithReviews', { count: badgeCount }),
              }
            : {}
        }
      />
    </Tab.Navigator>
  );
}
