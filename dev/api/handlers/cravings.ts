import type { Craving } from '@api/endpoints/cravings';

import { buildCraving, buildProposal, CRAVING_PIN } from '../builders/cravings';
import { buildOrder } from '../builders/orders';
import type { FakeDatabase } from '../database';
import { defineRoute, findRecord, paginate, requireRecord } from '../routes';

const KITCHEN_COUNT_IN_RANGE = 3;

function findProposal(database: FakeDatabase, proposalId: string) {
  const craving = requireRecord(
    database.cravings.find(({ proposals }) => proposals.some(({ id }) => id === proposalId)),
  );
  return { craving, proposal: findRecord(craving.proposals, proposalId) };
}

function closeCraving(craving: Craving, status: Craving['status']): void {
  craving.status = status;
  for (const proposal of craving.proposals.filter(item => item.status === 'pending')) {
    proposal.status = 'rejected';
  }
}

export const cravingRoutes = [
  defineRoute('get', '/cravings', ({ database, query }) => {
    const statuses = query.state === 'history' ? ['expired', 'cancelled'] : ['open'];
    const cravings = database.cravings.filter(
      ({ isOwn, status }) => isOwn && statuses.includes(status),
    );
    return paginate(cravings, query);
  }),
  defineRoute('post', '/cravings', ({ database, body }) => {
    const craving = buildCraving(body);
    database.cravings.unshift(craving);
    return craving;
  }),
  defineRoute('get', '/cravings/reach', () => ({ kitchenCount: KITCHEN_COUNT_IN_RANGE })),
  defineRoute('get', '/cravings/nearby', ({ database, query }) => {
    const cravings = database.cravings.filter(({ isOwn, status }) => !isOwn && status === 'open');
    return paginate(cravings, query);
  }),
  defineRoute('get', '/cravings/applied', ({ database, query }) => {
    const cravings = database.cravings.filter(
      ({ isOwn, proposals }) => !isOwn && proposals.length > 0,
    );
    return paginate(cravings, query);
  }),
  defineRoute('get', '/cravings/{craving_id}', ({ database, params }) =>
    findRecord(database.cravings, params.craving_id),
  ),
  defineRoute('post', '/cravings/{craving_id}/cancel', ({ database, params }) => {
    const craving = findRecord(database.cravings, params.craving_id);
    closeCraving(craving, 'cancelled');
    return craving;
  }),
  defineRoute('post', '/cravings/{craving_id}/proposals', ({ database, params, body }) => {
    const craving = findRecord(database.cravings, params.craving_id);
    const proposal = buildProposal({ ...body, cravingId: craving.id });
    Object.assign(craving, { ...CRAVING_PIN, proposals: [proposal], canPropose: false });
    return proposal;
  }),
  defineRoute('post', '/proposals/{proposal_id}/withdraw', ({ database, params }) => {
    const { craving, proposal } = findProposal(database, params.proposal_id);
    proposal.status = 'withdrawn';
    Object.assign(craving, { lat: null, lng: null, canPropose: true });
    return proposal;
  }),
  defineRoute('post', '/proposals/{proposal_id}/accept', ({ database, params }) => {
    const { craving, proposal } = findProposal(database, params.proposal_id);
    const order = buildOrder({
      source: 'craving',
      status: 'accepted',
      dishId: null,
      cravingId: craving.id,
      proposalId: proposal.id,
      title: craving.text,
      unitPriceMxn: proposal.priceMxn,
      itemsMxn: proposal.priceMxn,
      deliveryMxn: proposal.deliveryMxn,
      totalMxn: proposal.totalMxn,
    });
    proposal.status = 'accepted';
    craving.orderId = order.id;
    closeCraving(craving, 'matched');
    database.orders.unshift(order);
    return order;
  }),
];
