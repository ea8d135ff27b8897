import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import MapIcon from 'lucide-react-native/icons/map';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@api/types';
import { FloatingTabBar, type IconComponent } from '@components/ui';
import { CookCravingsScreen } from '@features/cravings/screens/CookCravingsScreen';
import { MapScreen } from '@features/map/screens/MapScreen';
import { MyDishesScreen } from '@features/menu/screens/MyDishesScreen';
import { useWaitingOrderCount } from '@features/orders/hooks/useKitchenDaySummary';
import { CookOrdersScreen } from '@features/orders/screens/CookOrdersScreen';
import { MyOrdersScreen } from '@features/orders/screens/MyOrdersScreen';
import { ProfileScreen } from '@features/profile/screens/ProfileScreen';

import { useRole } from '../store/roleStore';
import type { TabParamList } from './routes';

type TabName = keyof TabParamList;

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<TabName, IconComponent> = {
  Map: MapIcon,
  Orders: ReceiptText,
  Cravings: Sparkles,
  Dishes: CookingPot,
  Profile: UserRound,
};

const TABS_BY_ROLE: Record<Role, { name: TabName; component: ComponentType }[]> = {
  customer: [
    { name: 'Map', component: MapScreen },
    { name: 'Orders', component: MyOrdersScreen },
    { name: 'Profile', component: ProfileScreen },
  ],
  cook: [
    { name: 'Orders', component: CookOrdersScreen },
    { name: 'Cravings', component: CookCravingsScreen },
    { name: 'Dishes', component: MyDishesScreen },
    { name: 'Profile', component: ProfileScreen },
  ],
};

export function TabNavigator() {
  const { t } = useTranslation('shell');
  const role = useRole();
  const waitingOrderCount = useWaitingOrderCount();

  return (
    <Tab.Navigator
      tabBar={props => <FloatingTabBar {...props} />}
      screenOptions={({ route }) => {
        const TabIcon = TAB_ICONS[route.name];
        return {
          headerShown: false,
          animation: 'fade',
          title: t(`tabs.${route.name}`),
          tabBarBadge: route.name === 'Orders' ? waitingOrderCount : undefined,
          tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} strokeWidth={2.2} />,
        };
      }}
    >
      {TABS_BY_ROLE[role].map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
