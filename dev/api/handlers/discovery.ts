import type { NearbySearch } from '@api/endpoints/dishes';
import type { Schemas } from '@api/types';
import { canDeliverTo } from '@features/kitchens/delivery';
import { getDistanceMeters } from '@utils/distance';

import { buildOrder } from '../builders/orders';
import type { FakeDatabase } from '../database';
import { defineRoute, findRecord, paginate, requireRecord } from '../routes';

type Dish = Schemas['DishDetail'];

function searchDishes(database: FakeDatabase, search: NearbySearch) {
  return database.dishes
    .map(dish => ({
      ...dish,
      distanceMeters: Math.round(getDistanceMeters(search, dish.kitchen)),
      kitchen: { ...dish.kitchen, deliversToMe: canDeliverTo(dish.kitchen, search) },
    }))
    .filter(
      dish =>
        dish.portionsLeft > 0 &&
        dish.title.toLowerCase().includes(search.query?.toLowerCase() ?? '') &&
        dish.priceMxn <= (search.maxPriceMxn ?? Infinity) &&
        (!search.isVegetarian || dish.isVegetarian) &&
        (!search.deliversToMe || dish.kitchen.deliversToMe),
    );
}

function summarizeKitchens(dishes: Dish[]) {
  const firstDishes = dishes.filter(
    (dish, index) => dishes.findIndex(({ kitchenId }) => kitchenId === dish.kitchenId) === index,
  );
  return firstDishes.map(({ kitchen, distanceMeters, thumbnailUrl }) => {
    const prices = dishes.filter(dish => dish.kitchenId === kitchen.id).map(dish => dish.priceMxn);
    return {
      ...kitchen,
      distanceMeters: distanceMeters ?? 0,
      thumbnailUrl,
      dishCount: prices.length,
      priceFromMxn: Math.min(...prices),
    };
  });
}

function findKitchenDishes(database: FakeDatabase, kitchenId: string): Dish[] {
  return database.dishes.filter(dish => dish.kitchenId === kitchenId);
}

function setFollowed(database: FakeDatabase, kitchenId: string, isFollowed: boolean): undefined {
  for (const dish of findKitchenDishes(database, kitchenId)) {
    dish.kitchen.isFollowed = isFollowed;
  }
  return undefined;
}

export const discoveryRoutes = [
  defineRoute('get', '/dishes', ({ database, query }) =>
    paginate(searchDishes(database, query), query),
  ),
  defineRoute('get', '/dishes/{dish_id}', ({ database, params }) =>
    findRecord(database.dishes, params.dish_id),
  ),
  defineRoute('get', '/kitchens', ({ database, query }) =>
    paginate(summarizeKitchens(searchDishes(database, query)), query),
  ),
  defineRoute('get', '/kitchens/{kitchen_id}', ({ database, params }) => {
    const dishes = findKitchenDishes(database, params.kitchen_id);
    return {
      ...requireRecord(dishes[0]).kitchen,
      dishes: dishes.map(({ kitchen: _kitchen, ...menuDish }) => menuDish),
    };
  }),
  defineRoute('put', '/kitchens/{kitchen_id}/follow', ({ database, params }) =>
    setFollowed(database, params.kitchen_id, true),
  ),
  defineRoute('delete', '/kitchens/{kitchen_id}/follow', ({ database, params }) =>
    setFollowed(database, params.kitchen_id, false),
  ),
  defineRoute('get', '/me/followed-kitchens', ({ database, query }) =>
    paginate(summarizeKitchens(database.dishes.filter(dish => dish.kitchen.isFollowed)), query),
  ),
  defineRoute('post', '/orders', ({ database, body }) => {
    const dish = findRecord(database.dishes, body.dishId);
    const order = buildOrder({
      dishId: dish.id,
      title: dish.title,
      quantity: body.quantity,
      fulfilment: body.fulfilment,
      totalMxn: body.expectedTotalMxn,
    });
    dish.portionsLeft -= body.quantity;
    database.orders.unshift(order);
    return order;
  }),
];
