import type { MenuDish } from '@api/endpoints/menu';

export type MenuListRow =
  { type: 'heading'; id: 'today' | 'other' | 'all' } | { type: 'dish'; id: string; dish: MenuDish };

export function isOnTodaysMenu(dish: MenuDish): boolean {
  return dish.status !== 'not_today' && !dish.isHidden;
}

/** Oldest first, sold out or not, so that a row never moves under the cook's thumb. */
export function selectTodaysDishes(dishes: MenuDish[]): MenuDish[] {
  return dishes
    .filter(isOnTodaysMenu)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

function buildSection(id: 'today' | 'other' | 'all', dishes: MenuDish[]): MenuListRow[] {
  const dishRows = dishes.map((dish): MenuListRow => ({ type: 'dish', id: dish.id, dish }));
  return dishes.length > 0 ? [{ type: 'heading', id }, ...dishRows] : [];
}

export function buildMenuRows(dishes: MenuDish[]): MenuListRow[] {
  const todaysDishes = selectTodaysDishes(dishes);
  const otherDishes = dishes.filter(dish => !isOnTodaysMenu(dish));
  return [
    ...buildSection('today', todaysDishes),
    ...buildSection(todaysDishes.length > 0 ? 'other' : 'all', otherDishes),
  ];
}
