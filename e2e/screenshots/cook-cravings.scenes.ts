import { LONGEST_CONTENT, TYPICAL_CONTENT } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates, captureSubmitStates } from './support/states.ts';

test('cook-cravings', async ({ phone, runScene, createNeighbours }) => {
  const { cook, customer, postCraving } = await createNeighbours();

  await runScene('empty', async () => {
    await phone.openRoute(cook, 'Cravings');
    await phone.capture('Cravings empty');
    await phone.tap('cravings:cook.applied');
    await phone.capture('Proposals empty');
  });

  await runScene('proposing', async () => {
    await customer.postCraving({ fulfilment: 'pickup' });
    const params = { cravingId: (await postCraving()).id };
    await captureQueryStates(phone, cook, 'Cravings');
    await captureQueryStates(phone, cook, 'ProposalForm', params);
    await phone.fill('cravings:offer.price', '');
    await phone.tap('cravings:offer.submit');
    await phone.capture('ProposalForm invalid');
    await phone.fill('cravings:offer.price', '200');
    await captureSubmitStates(phone, 'ProposalForm', 'cravings:offer.submit');
    await phone.tap('cravings:offer.submit');
    await phone.captureAllPages('Proposal sent');
    await phone.tap('cravings:withdraw.action');
    await phone.capture('Withdraw dialog');
    await phone.tap('cravings:withdraw.confirm');
    await phone.revealText('cravings:outcome.withdrawn.title');
    await phone.capture('Proposal withdrawn');
    await customer.request('POST', `/cravings/${params.cravingId}/cancel`);
    await phone.openRoute(cook, 'ProposalForm', params);
    await phone.capture('Proposal closed');
  });

  await runScene('outcome', async () => {
    const craving = await postCraving();
    await cook.sendProposal(craving, TYPICAL_CONTENT.proposal);
    const { proposals } = await customer.request('GET', `/cravings/${craving.id}`);
    await customer.request('POST', `/proposals/${proposals[0].id}/accept`);
    await phone.openRoute(cook, 'Cravings');
    await phone.tap('cravings:cook.applied');
    await phone.capture('Proposals');
    await phone.navigate('ProposalForm', { cravingId: craving.id });
    await phone.capture('Proposal accepted');
  });

  await runScene('longest', async () => {
    const longest = await createNeighbours(LONGEST_CONTENT);
    const craving = await longest.postCraving();
    await phone.openRoute(longest.cook, 'Cravings');
    await phone.captureAllPages('Cravings longest');
    await phone.navigate('ProposalForm', { cravingId: craving.id });
    await phone.captureAllPages('ProposalForm longest');
  });

  await runScene('paused', async () => {
    await cook.request('PATCH', '/me/kitchen', { active: false });
    await phone.openRoute(cook, 'Cravings');
    await phone.capture('Cravings paused');
  });
});
