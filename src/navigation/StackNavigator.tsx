import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInScreen } from '../screens/account/SignInScreen';
import { DateReviewScreen } from '../screens/dates/DateReviewScreen';
import { ExportScreen } from '../screens/files/ExportScreen';
import { FileImportScreen } from '../screens/files/FileImportScreen';
import { ImportLinkScreen } from '../screens/importLink/ImportLinkScreen';
import { ImportQueueScreen } from '../screens/importLink/ImportQueueScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PartnerLocationsScreen } from '../screens/partner/PartnerLocationsScreen';
import { PartnerPlaceDetailsScreen } from '../screens/partner/PartnerPlaceDetailsScreen';
import { PlaceDetailsScreen } from '../screens/place/PlaceDetailsScreen';
import { PlaceFormScreen } from '../screens/place/PlaceFormScreen';
import { CompareScreen } from '../screens/ranking/compare/CompareScreen';
import { RankVisitedScreen } from '../screens/ranking/RankVisitedScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { AddToTripScreen } from '../screens/trips/AddToTripScreen';
import { TripPlannerScreen } from '../screens/trips/TripPlannerScreen';
import { EditVisitScreen } from '../screens/visit/EditVisitScreen';
import { LogVisitScreen } from '../screens/visit/LogVisitScreen';
import { useAppSelector } from '../store/hooks';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/**
 * Forms slide up as ordinary stack screens. A native modal would cover the app's sheets, dialogs
 * and toasts on iOS, so only Compare, which opens none, is presented as one.
 */
export function StackNavigator() {
  const isOnboardingComplete = useAppSelector((state) => state.preferences.isOnboardingComplete);
  return (
    <Stack.Navigator
      initialRouteName={isOnboardingComplete ? 'Tabs' : 'Onboarding'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="PlaceDetails" component={PlaceDetailsScreen} />
      <Stack.Screen name="ImportQueue" component={ImportQueueScreen} />
      <Stack.Screen name="RankVisited" component={RankVisitedScreen} />
      <Stack.Screen name="TripPlanner" component={TripPlannerScreen} />
      <Stack.Screen name="DateReview" component={DateReviewScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="PartnerLocations" component={PartnerLocationsScreen} />
      <Stack.Screen name="PartnerPlaceDetails" component={PartnerPlaceDetailsScreen} />
      <Stack.Screen name="FileImport" component={FileImportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="PlaceForm" component={PlaceFormScreen} />
        <Stack.Screen name="ImportLink" component={ImportLinkScreen} />
        <Stack.Screen name="LogVisit" component={LogVisitScreen} />
        <Stack.Screen name="EditVisit" component={EditVisitScreen} />
        <Stack.Screen name="AddToTrip" component={AddToTripScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Group>
      <Stack.Screen
        name="Compare"
        component={CompareScreen}
        options={{ presentation: 'transparentModal', animation: 'fade' }}
      />
    </Stack.Navigator>
  );
}
