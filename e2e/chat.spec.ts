import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures.ts';

async function openOrder(page: Page) {
  await page.getByRole('tab', { name: /^Orders/ }).click();
  await page.getByRole('button', { name: /Mole poblano.*\$/ }).click();
}

async function openChat(page: Page) {
  await page.getByRole('button', { name: /^Chat/ }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
}

async function sendMessage(page: Page, body: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** `expected` holds "body, status" for each message, from top to bottom. */
async function expectMessages(page: Page, expected: string[]) {
  const getMessages = () =>
    page
      .getByTestId('chat-message')
      .evaluateAll(bubbles =>
        bubbles
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map(bubble => bubble.ariaLabel?.replace(/, [^,]+$/, '')),
      );
  await expect.poll(getMessages).toEqual(expected);
}

test('Chat and WhatsApp appear once the cook accepts, and a message arrives live', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const [cook, customer] = [await createCook(), await createCustomer()];
  await customer.placeOrder(await cook.publishDish());
  const [cookPage, customerPage] = [await openApp(cook), await openApp(customer)];
  for (const page of [cookPage, customerPage]) {
    await openOrder(page);
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^(Chat|WhatsApp)/ })).toHaveCount(0);
  }

  await cookPage.getByRole('button', { name: 'Accept', exact: true }).click();
  for (const page of [cookPage, customerPage]) {
    await expect(page.getByRole('button', { name: 'WhatsApp' })).toBeVisible();
    await openChat(page);
  }
  await sendMessage(customerPage, 'No onion please');
  await expectMessages(cookPage, ['No onion please, Received']);
  await cookPage.getByRole('button', { name: 'Almost ready' }).click();

  await expectMessages(customerPage, ['No onion please, Sent', 'Almost ready, Received']);
});

test('offline, My Orders is cached and a queued message is sent once on reconnect', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const [cook, customer] = [await createCook(), await createCustomer()];
  const order = await customer.placeOrder(await cook.publishDish());
  await cook.advanceOrder(order, 'accepted');
  const page = await openApp(customer);
  await page.getByRole('tab', { name: /^Orders/ }).click();
  await expect(page.getByRole('button', { name: /Mole poblano.*Accepted/ })).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText(/You're offline/).last()).toBeVisible();
  await expect(page.getByRole('button', { name: "I'm craving" })).toBeDisabled();
  await openOrder(page);
  await openChat(page);
  await sendMessage(page, 'Green door');
  await expectMessages(page, ['Green door, Waiting to send']);
  await page.context().setOffline(false);

  await expectMessages(page, ['Green door, Sent']);
  expect(await cook.request('GET', `/orders/${order.id}/messages`)).toMatchObject({
    items: [{ body: 'Green door' }],
  });
});

test('drops before the send, the acknowledgement and the catch-up leave each message once', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const [cook, customer] = [await createCook(), await createCustomer()];
  await cook.advanceOrder(await customer.placeOrder(await cook.publishDish()), 'accepted');
  const [cookPage, customerPage] = [await openApp(cook), await openApp(customer)];
  const pendingDrops = ['beforeSend', 'beforeAcknowledgement'];
  await customerPage.routeWebSocket(/socket\.io/, client => {
    const server = client.connectToServer();
    client.onMessage(packet => {
      const drop = packet.includes('chat:send') ? pendingDrops.shift() : undefined;
      if (drop === 'beforeSend') {
        void client.close();
        return;
      }
      if (drop === 'beforeAcknowledgement') {
        // The server's next packet shows that it has stored the message.
        server.onMessage(() => void client.close());
      }
      server.send(packet);
    });
  });
  await customerPage.reload();
  for (const page of [cookPage, customerPage]) {
    await openOrder(page);
    await openChat(page);
  }

  await sendMessage(customerPage, 'First');
  await sendMessage(customerPage, 'Second');
  await expectMessages(cookPage, ['First, Received', 'Second, Received']);
  await customerPage.context().setOffline(true);
  await sendMessage(cookPage, 'Third');
  await expectMessages(cookPage, ['First, Received', 'Second, Received', 'Third, Sent']);
  await customerPage.route(/\/messages$/, route => route.abort());
  const failedCatchUp = customerPage.waitForEvent('requestfailed', request =>
    request.url().endsWith('/messages'),
  );
  await customerPage.context().setOffline(false);
  await failedCatchUp;
  await customerPage.context().setOffline(true);
  await customerPage.unroute(/\/messages$/);
  await sendMessage(customerPage, 'Fourth');
  await customerPage.context().setOffline(false);

  await expectMessages(customerPage, [
    'First, Sent',
    'Second, Sent',
    'Third, Received',
    'Fourth, Sent',
  ]);
  await expectMessages(cookPage, [
    'First, Received',
    'Second, Received',
    'Third, Sent',
    'Fourth, Received',
  ]);
  expect(pendingDrops).toEqual([]);
});

test('the banner of a message opens its chat, which clears the unread count', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const [cook, customer] = [await createCook(), await createCustomer()];
  await cook.advanceOrder(await customer.placeOrder(await cook.publishDish()), 'accepted');
  const [cookPage, customerPage] = [await openApp(cook), await openApp(customer)];
  await customerPage.getByRole('tab', { name: /^Orders/ }).click();
  await openOrder(cookPage);
  await openChat(cookPage);

  await sendMessage(cookPage, 'Extra salsa?');
  await expect(customerPage.getByRole('button', { name: /Mole poblano.*1 message/ })).toBeVisible();
  await customerPage.getByRole('button', { name: /New message/ }).click();
  await expectMessages(customerPage, ['Extra salsa?, Received']);
  await customerPage.getByRole('button', { name: 'Back' }).click();

  await expect(customerPage.getByRole('button', { name: /Mole poblano.*\$80$/ })).toBeVisible();
});
