import type { MenuDish, OwnMenu } from '@api/endpoints/menu';

import { buildMenuDish } from '../builders/menu';
import type { FakeDatabase } from '../database';
import { defineRoute, findRecord, paginate } from '../routes';

function setPortions(dish: MenuDish, portionsLeft: number): MenuDish {
  const isAvailable = portionsLeft > 0;
  const status = isAvailable ? 'available' : 'sold_out';
  return Object.assign(dish, { portionsLeft, isAvailable, status });
}

/** The last menu consists of the `not_today` dishes that have an `availableDate`. */
function buildOwnMenu({ ownKitchen, menuDishes }: FakeDatabase): OwnMenu {
  const lastDishes = menuDishes.filter(dish => dish.status === 'not_today' && dish.availableDate);
  const menuDate = lastDishes[0]?.availableDate;
  return {
    kitchenName: ownKitchen.name,
    menuUrl: ownKitchen.menuUrl,
    dishes: menuDishes.filter(dish => dish.status !== 'not_today' && !dish.isHidden),
    lastMenu: menuDate ? { menuDate, dishes: lastDishes } : null,
  };
}

export const menuRoutes = [
  defineRoute('get', '/me/kitchen', ({ database }) => database.ownKitchen),
  defineRoute('put', '/me/kitchen', ({ database, body }) => {
    Object.assign(database.user, { isCook: true, kitchenId: database.ownKitchen.id });
    return Object.assign(database.ownKitchen, body);
  }),
  defineRoute('patch', '/me/kitchen', ({ database, body }) =>
    Object.assign(database.ownKitchen, body),
  ),
  defineRoute('get', '/me/menu', ({ database }) => buildOwnMenu(database)),
  defineRoute('post', '/me/menu/repeat', ({ database }) => {
    const dishes = buildOwnMenu(database).lastMenu?.dishes ?? [];
    dishes.forEach(dish => setPortions(dish, dish.initialPortionCount));
    return buildOwnMenu(database);
  }),
  defineRoute('get', '/me/dishes', ({ database, query }) => paginate(database.menuDishes, query)),
  defineRoute('post', '/dishes', ({ database, body: { portionsLeft, ...content } }) => {
    const dish = buildMenuDish({ ...content, status: 'not_today' });
    database.menuDishes.unshift(dish);
    return portionsLeft ? setPortions(dish, portionsLeft) : dish;
  }),
  defineRoute('patch', '/dishes/{dish_id}', ({ database, params, body }) =>
    Object.assign(findRecord(database.menuDishes, params.dish_id), body),
  ),
  defineRoute('delete', '/dishes/{dish_id}', ({ database, params }) => {
    database.menuDishes = database.menuDishes.filter(({ id }) => id !== params.dish_id);
    return undefined;
  }),
  defineRoute('put', '/dishes/{dish_id}/availability', ({ database, params, body }) =>
    setPortions(findRecord(database.menuDishes, params.dish_id), body.portionsLeft),
  ),
  defineRoute('post', '/dishes/{dish_id}/portion-adjustments', ({ database, params, body }) => {
    const dish = findRecord(database.menuDishes, params.dish_id);
    return setPortions(dish, dish.portionsLeft + body.portionDelta);
  }),
];
