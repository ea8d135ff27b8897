import { LONGEST_CONTENT, TYPICAL_CONTENT } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates, captureSubmitStates, captureUploadStates } from './support/states.ts';

const SHORT_LIFETIME_MS = 4000;

test('customer-cravings', async ({ phone, runScene, createNeighbours, createCook }) => {
  const { cook, customer, postCraving } = await createNeighbours();

  await runScene('CravingForm', async () => {
    await phone.openRoute(customer, 'CravingForm');
    await phone.captureAllPages('CravingForm');
    await phone.tap('cravings:form.submit');
    await phone.captureAllPages('CravingForm invalid');
    await phone.fill('cravings:form.text', TYPICAL_CONTENT.craving.text);
    await phone.tap('media:time.custom');
    await phone.capture('Time picker');
    await phone.tap('common:actions.close', 'media:time.offset');
    await captureSubmitStates(phone, 'CravingForm', 'cravings:form.submit');
    await phone.tap('cravings:form.submit');
    await phone.revealText('cravings:form.postedTitle');
    await phone.gallery.addScreenshot(phone.page, 'Craving posted');
  });

  await runScene('upload', async () => {
    await phone.openRoute(customer, 'CravingForm', { text: LONGEST_CONTENT.craving.text });
    await phone.capture('CravingForm longest');
    await captureUploadStates(phone, 'CravingForm');
  });

  await runScene('CravingDetail', async () => {
    const craving = await postCraving();
    const params = { cravingId: craving.id };
    await phone.openRoute(customer, 'CravingDetail', params);
    await phone.captureAllPages('CravingDetail empty');
    await cook.sendProposal(craving, TYPICAL_CONTENT.proposal);
    await phone.revealText('cravings:proposal.justArrived');
    await phone.capture('Proposal arrived');
    await phone.tap('cravings:photoLabel');
    await phone.capture('Reference photo sheet');
    const otherCook = await createCook({ kitchen: { name: 'Antojitos Rosa' } });
    await otherCook.sendProposal(craving, { priceMxn: 190 });
    await captureQueryStates(phone, customer, 'CravingDetail', params);
    await phone.tap('cravings:proposal.acceptFrom');
    await phone.capture('Accept sheet');
    await captureSubmitStates(phone, 'Accept sheet', 'cravings:accept.confirm');
    await phone.tap('common:actions.close', 'cravings:cancel.action');
    await phone.capture('Cancel dialog');
    await phone.tap('cravings:cancel.confirm');
    await phone.revealText('cravings:detail.closed.cancelled.title');
    await phone.capture('CravingDetail cancelled');
  });

  await runScene('expired', async () => {
    const wantedBy = new Date(Date.now() + SHORT_LIFETIME_MS).toISOString();
    const craving = await customer.postCraving({ wantedBy });
    await phone.openRoute(customer, 'CravingDetail', { cravingId: craving.id });
    await phone.revealText('cravings:detail.closed.expired.title');
    await phone.capture('CravingDetail expired');
    await phone.openRoute(cook, 'ProposalForm', { cravingId: craving.id });
    await phone.capture('ProposalForm expired');
  });

  await runScene('no kitchens', async () => {
    const { lat, lng } = cook.kitchen;
    const craving = await customer.postCraving({ lat: lat + 0.02, lng });
    await phone.openRoute(customer, 'CravingDetail', { cravingId: craving.id });
    await phone.capture('CravingDetail without kitchens');
  });

  await runScene('longest', async () => {
    const longest = await createNeighbours(LONGEST_CONTENT);
    const craving = await longest.postCraving();
    await longest.cook.sendProposal(craving, LONGEST_CONTENT.proposal);
    await phone.openRoute(longest.customer, 'CravingDetail', { cravingId: craving.id });
    await phone.captureAllPages('CravingDetail longest');
    await phone.tap('cravings:proposal.acceptFrom');
    await phone.capture('Accept sheet longest');
  });
});
