import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';

import type { OrderListState } from '@api/endpoints/orders';
import type { TabParamList } from '@app/navigation/routes';

/** A route parameter, so that navigating to the tab after posting a craving shows Active again. */
export function useOrderListState(): [OrderListState, (state: OrderListState) => void] {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Orders'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Orders'>>();
  return [params?.listState ?? 'active', listState => navigation.setParams({ listState })];
}
