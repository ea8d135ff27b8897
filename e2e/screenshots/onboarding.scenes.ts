import { Account } from '../support/Account.ts';
import { LONGEST_CONTENT } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureSubmitStates } from './support/states.ts';

test('onboarding', async ({ phone, runScene, createCustomer, location }) => {
  await runScene('SignIn', async () => {
    await phone.signOut();
    await phone.captureAllPages('SignIn');
    await captureSubmitStates(phone, 'SignIn', 'auth:signIn.continueWith');
    await phone.configureService('signIn', { nextResult: 'failure' });
    await phone.tap('auth:signIn.continueWith');
    await phone.capture('SignIn provider error');
  });

  await runScene('ProfileSetup', async () => {
    await phone.signIn(await Account.signIn(location));
    await phone.expectRoute('ProfileSetup');
    await phone.capture('ProfileSetup');
    await phone.tap('common:actions.continue');
    await phone.capture('ProfileSetup invalid');
    await phone.fill('auth:fields.name', LONGEST_CONTENT.customerName);
    await phone.fill('auth:fields.phone', '55 1234 5678');
    await captureSubmitStates(phone, 'ProfileSetup', 'common:actions.continue');
    await phone.signOut('expired');
    await phone.capture('SignIn session expired');
  });

  await runScene('LocationGate', async () => {
    await phone.signIn(await createCustomer(), { hasArea: false });
    await phone.expectRoute('LocationGate');
    await phone.capture('LocationGate');
    await phone.configureService('location', { result: { status: 'denied' } });
    await phone.tap('common:actions.continue');
    await phone.captureAllPages('LocationGate permission refused');
    await phone.tap('common:actions.continue');
    await phone.capture('LocationGate invalid');
    await phone.fill('location:postalCode.label', '00001');
    await phone.tap('common:actions.continue');
    await phone.captureAllPages('LocationGate unknown code');
  });

  await runScene('AreaPicker', async () => {
    await phone.openRoute(await createCustomer(), 'AreaPicker');
    await phone.captureAllPages('AreaPicker');
    await phone.tap('media:map.locate');
    await phone.captureAllPages('AreaPicker permission refused');
    await phone.tap('location:postalCode.search');
    await phone.capture('AreaPicker invalid');
  });
});
