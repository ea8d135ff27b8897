import { AddressFormScreen } from '@features/addresses/screens/AddressFormScreen';
import { SavedAddressesScreen } from '@features/addresses/screens/SavedAddressesScreen';
import { ChatScreen } from '@features/chat/screens/ChatScreen';
import { CravingDetailScreen } from '@features/cravings/screens/CravingDetailScreen';
import { CravingFormScreen } from '@features/cravings/screens/CravingFormScreen';
import { ProposalFormScreen } from '@features/cravings/screens/ProposalFormScreen';
import { DishDetailScreen } from '@features/dishes/screens/DishDetailScreen';
import { FollowedKitchensScreen } from '@features/kitchens/screens/FollowedKitchensScreen';
import { KitchenDetailScreen } from '@features/kitchens/screens/KitchenDetailScreen';
import { AreaPickerScreen } from '@features/location/screens/AreaPickerScreen';
import { DishFormScreen } from '@features/menu/screens/DishFormScreen';
import { KitchenFormScreen } from '@features/menu/screens/KitchenFormScreen';
import { BlockedUsersScreen } from '@features/moderation/screens/BlockedUsersScreen';
import { ReportScreen } from '@features/moderation/screens/ReportScreen';
import { NotificationSettingsScreen } from '@features/notifications/screens/NotificationSettingsScreen';
import { NotificationsScreen } from '@features/notifications/screens/NotificationsScreen';
import { OrderDetailScreen } from '@features/orders/screens/OrderDetailScreen';
import { DeleteAccountScreen } from '@features/profile/screens/DeleteAccountScreen';
import { EditProfileScreen } from '@features/profile/screens/EditProfileScreen';
import { ReceivedReviewsScreen } from '@features/reviews/screens/ReceivedReviewsScreen';
import { ReviewFormScreen } from '@features/reviews/screens/ReviewFormScreen';

import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** The screens behind sign-in and both gates. The first is the initial route. */
export const mainScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
    <Stack.Screen name="AreaPicker" component={AreaPickerScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="ReceivedReviews" component={ReceivedReviewsScreen} />
    <Stack.Screen name="ReviewForm" component={ReviewFormScreen} />
    <Stack.Screen name="DishDetail" component={DishDetailScreen} />
    <Stack.Screen name="KitchenDetail" component={KitchenDetailScreen} />
    <Stack.Screen name="FollowedKitchens" component={FollowedKitchensScreen} />
    <Stack.Screen name="SavedAddresses" component={SavedAddressesScreen} />
    <Stack.Screen name="AddressForm" component={AddressFormScreen} />
    <Stack.Screen name="CravingDetail" component={CravingDetailScreen} />
    <Stack.Screen name="CravingForm" component={CravingFormScreen} />
    <Stack.Screen name="ProposalForm" component={ProposalFormScreen} />
    <Stack.Screen name="KitchenForm" component={KitchenFormScreen} />
    <Stack.Screen
      name="DishForm"
      component={DishFormScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
  </>
);
