import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Category, PlaceFields, PlaceStatus } from '../domain/model/place';

export type TabParamList = {
  Map:
    | { focusPlaceId?: string; isSearchFocused?: boolean; listFilter?: PlaceStatus | 'bucketList' }
    | undefined;
  Rankings: { category?: Category } | undefined;
  DateIdeas: undefined;
  Trips: undefined;
  Journal: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  PlaceDetails: { placeId: string };
  PlaceForm: { placeId: string } | { draft: PlaceFields; isFromLongPress?: boolean };
  ImportLink: { text: string } | { queuedImportId: string };
  ImportQueue: undefined;

  LogVisit: { placeId: string; datePlanId?: string };
  EditVisit: { visitId: string };
  Compare: { placeId: string; nextPlaceIds?: string[]; isJustVisited?: boolean };
  RankVisited: { category?: Category } | undefined;

  /** `placeId` is a saved place that a new trip starts with. */
  TripPlanner: { tripId?: string; placeId?: string } | undefined;
  AddToTrip: { placeId: string };

  DateReview: { datePlanId: string };

  Settings: undefined;
  SignIn: undefined;
  PartnerLocations: undefined;
  PartnerPlaceDetails: { placeId: string };

  FileImport: { isRestore?: boolean } | undefined;
  Export: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

// Types useNavigation() throughout the app.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
