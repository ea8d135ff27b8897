import { buildAddress } from '../builders/addresses';
import { defineRoute, findRecord, paginate } from '../routes';

export const addressRoutes = [
  defineRoute('get', '/me/addresses', ({ database, query }) => paginate(database.addresses, query)),
  defineRoute('post', '/me/addresses', ({ database, body }) => {
    const address = buildAddress(body);
    database.addresses.unshift(address);
    return address;
  }),
  defineRoute('patch', '/me/addresses/{address_id}', ({ database, params, body }) =>
    Object.assign(findRecord(database.addresses, params.address_id), body),
  ),
  defineRoute('delete', '/me/addresses/{address_id}', ({ database, params }) => {
    database.addresses = database.addresses.filter(({ id }) => id !== params.address_id);
    return undefined;
  }),
];
