import { LONGEST_CONTENT } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates, captureSubmitStates, captureUploadStates } from './support/states.ts';

test('reviews', async ({ phone, runScene, createNeighbours }) => {
  const { cook, customer, placeOrder, completeOrder, reviewOrder } = await createNeighbours();

  await runScene('ReviewForm', async () => {
    await captureQueryStates(phone, customer, 'ReviewForm', {
      orderId: (await completeOrder()).id,
    });
    await phone.tap('reviews:scoreLabel');
    await phone.fill('reviews:form.comment', LONGEST_CONTENT.comment);
    await captureSubmitStates(phone, 'ReviewForm', 'reviews:form.submit');
    await captureUploadStates(phone, 'ReviewForm');
    await phone.openRoute(customer, 'ReviewForm', { orderId: (await placeOrder()).id });
    await phone.capture('ReviewForm unavailable');
  });

  await runScene('ReceivedReviews', async () => {
    await phone.openRoute(cook, 'ReceivedReviews');
    await phone.capture('ReceivedReviews empty');
    await reviewOrder(4);
    const order = await reviewOrder();
    await captureQueryStates(phone, cook, 'ReceivedReviews');
    await phone.tap('reviews:openPhoto');
    await phone.capture('Review photo sheet');
    await phone.openRoute(customer, 'ReviewForm', { orderId: order.id });
    await phone.captureAllPages('ReviewForm edit');
  });

  await runScene('longest', async () => {
    const longest = await createNeighbours(LONGEST_CONTENT);
    const order = await longest.reviewOrder(1);
    await phone.openRoute(longest.cook, 'ReceivedReviews');
    await phone.captureAllPages('ReceivedReviews longest');
    await phone.navigate('ReviewForm', { orderId: order.id });
    await phone.capture('ReviewForm longest, by the cook');
  });
});
