import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Role } from '@api/types';

export type TabParamList = {
  Map: undefined;
  Orders: { listState: 'active' | 'history' } | undefined;
  Cravings: undefined;
  Dishes: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  ProfileSetup: undefined;
  LocationGate: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AreaPicker: undefined;
  DishDetail: { dishId: string; reorderOrderId?: string };
  KitchenDetail: { kitchenId: string };
  OrderDetail: { orderId: string };
  Chat: { orderId: string };
  ReviewForm: { orderId: string; score?: number };
  CravingForm: { repostCravingId?: string; text?: string } | undefined;
  CravingDetail: { cravingId: string };
  ProposalForm: { cravingId: string };
  KitchenForm: undefined;
  DishForm: { dishId?: string } | undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  EditProfile: undefined;
  ReceivedReviews: { role?: Role } | undefined;
  SavedAddresses: undefined;
  AddressForm: { addressId?: string } | undefined;
  FollowedKitchens: undefined;
  BlockedUsers: undefined;
  Report: { targetType: 'user' | 'dish' | 'craving' | 'review' | 'message'; targetId: string };
  DeleteAccount: undefined;
};

type RouteName = keyof RootStackParamList;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenProps<Name extends RouteName> = {
  navigation: NativeStackNavigationProp<RootStackParamList, Name>;
  route: RouteProp<RootStackParamList, Name>;
};

export type RouteTarget = {
  [Name in RouteName]: { name: Name; params: RootStackParamList[Name] };
}[RouteName];
