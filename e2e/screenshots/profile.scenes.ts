import { LONGEST_CONTENT } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates, captureSubmitStates, captureUploadStates } from './support/states.ts';

test('profile', async ({ phone, runScene, createNeighbours, createCustomer }) => {
  const { cook, customer, placeOrder } = await createNeighbours();

  await runScene('Profile', async () => {
    await phone.openRoute(customer, 'Profile');
    await phone.captureAllPages('Profile');
    await phone.tap('profile:language.title');
    await phone.capture('Language sheet');
    await phone.tap('common:actions.close', 'profile:theme.title');
    await phone.capture('Appearance sheet');
    await phone.tap('common:actions.close', 'profile:signOut.action');
    await phone.capture('Sign-out dialog');
    await phone.openRoute(cook, 'Profile');
    await phone.capture('Profile of a cook');
    await phone.network.setOnline(false);
    await phone.capture('Profile offline');
  });

  await runScene('EditProfile', async () => {
    await phone.openRoute(
      await createCustomer({ displayName: LONGEST_CONTENT.customerName }),
      'Profile',
    );
    await phone.capture('Profile longest');
    await phone.navigate('EditProfile');
    await phone.capture('EditProfile longest');
    await phone.fill('auth:fields.phone', '55');
    await phone.tap('common:actions.save');
    await phone.capture('EditProfile invalid');
    await phone.fill('auth:fields.phone', '55 8765 4321');
    await captureSubmitStates(phone, 'EditProfile', 'common:actions.save');
    await captureUploadStates(phone, 'EditProfile');
  });

  await runScene('DeleteAccount', async () => {
    await phone.openRoute(customer, 'DeleteAccount');
    await phone.capture('DeleteAccount without orders');
    await placeOrder();
    await placeOrder('accepted', 'preparing', 'on_the_way');
    await captureQueryStates(phone, customer, 'DeleteAccount');
    await phone.tap('profile:deletion.action');
    await phone.capture('Deletion dialog');
    await captureSubmitStates(phone, 'Deletion', 'profile:deletion.confirm');
    await phone.tap('profile:deletion.confirm');
    await phone.expectRoute('SignIn');
    await phone.capture('SignIn account deleted');
  });
});
