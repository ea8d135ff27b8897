import { API_URL } from '../support/servers.ts';
import { LONGEST_CONTENT } from './support/content.ts';
import { test } from './support/fixtures.ts';

test('shell', async ({ phone, runScene, createNeighbours, createCook }) => {
  const { cook, customer, dish, placeOrder } = await createNeighbours();
  const longest = await createNeighbours(LONGEST_CONTENT);

  await runScene('banner', async () => {
    await phone.openRoute(cook, 'Profile');
    await phone.network.waitForIdle();
    await placeOrder();
    await phone.page.getByRole('button', { name: dish.title }).waitFor();
    await phone.capture('In-app banner');
    await phone.navigate('Notifications');
    await phone.capture('In-app banner under an app bar');
  });

  await runScene('unavailable record', async () => {
    await phone.openRoute(customer, 'OrderDetail', { orderId: crypto.randomUUID() });
    await phone.capture('Record no longer available');
  });

  await runScene('crash', async () => {
    const order = await placeOrder();
    await phone.openRoute(customer, 'Profile');
    await phone.network.stubResponse(`/orders/${order.id}`, { json: {} });
    await phone.page.evaluate(
      orderId => window.itacateControls.openRoute({ name: 'OrderDetail', params: { orderId } }),
      order.id,
    );
    await phone.revealText('shell:crash.title');
    await phone.capture('Crash screen');
  });

  await runScene('splash', async () => {
    await phone.network.holdRequests(request => request.resourceType() === 'font');
    const fontRequest = phone.page.waitForRequest(request => request.resourceType() === 'font', {
      timeout: 60_000,
    });
    await phone.page.reload({ waitUntil: 'commit' });
    await fontRequest;
    await phone.gallery.addScreenshot(phone.page, 'Splash');
  });

  await runScene('web pages', async () => {
    const emptyCook = await createCook();
    const pageUrls = {
      'Public menu': cook.kitchen.menuUrl,
      'Public menu longest': longest.cook.kitchen.menuUrl,
      'Public menu empty': emptyCook.kitchen.menuUrl,
      'Public menu not found': `${API_URL}/menus/${crypto.randomUUID()}`,
      Terms: `${API_URL}/legal/terms?language=${phone.language}`,
      Privacy: `${API_URL}/legal/privacy?language=${phone.language}`,
      'Account deletion': `${API_URL}/legal/account-deletion?language=${phone.language}`,
    };
    for (const [name, url] of Object.entries(pageUrls)) {
      await phone.page.goto(url);
      await phone.captureAllPages(name);
    }
  });
});
