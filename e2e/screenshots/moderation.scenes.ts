import { LONGEST_CONTENT } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates, captureSubmitStates } from './support/states.ts';

test('moderation', async ({ phone, runScene, createNeighbours, createCook }) => {
  const { cook, customer, dish } = await createNeighbours(LONGEST_CONTENT);

  await runScene('safety menu', async () => {
    await phone.openRoute(customer, 'DishDetail', { dishId: dish.id });
    await phone.tap('moderation:menu.open');
    await phone.capture('Safety menu longest');
    await phone.tap('moderation:menu.block');
    await phone.captureAllPages('Block confirmation longest');
    await captureSubmitStates(phone, 'Block', 'moderation:block.confirm');
  });

  await runScene('Report', async () => {
    await phone.openRoute(customer, 'Report', { targetType: 'dish', targetId: dish.id });
    await phone.captureAllPages('Report');
    await phone.tap('moderation:report.reasons.other.title', 'moderation:report.submit');
    await phone.capture('Report invalid');
    await phone.tap('moderation:report.reasons.spam.title');
    await captureSubmitStates(phone, 'Report', 'moderation:report.submit');
    await phone.tap('moderation:report.submit');
    await phone.capture('Report sent');
  });

  await runScene('BlockedUsers', async () => {
    await phone.openRoute(customer, 'BlockedUsers');
    await phone.capture('BlockedUsers empty');
    for (const account of [cook, await createCook()]) {
      const { id } = await account.request('GET', '/me');
      await customer.request('POST', '/me/blocks', { userId: id, name: account.kitchen.name });
    }
    await captureQueryStates(phone, customer, 'BlockedUsers');
    await phone.tap('moderation:blocked.unblockLabel');
    await phone.capture('Unblock dialog');
  });
});
