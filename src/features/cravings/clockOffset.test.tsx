import { act, screen } from '@testing-library/react-native';
import { addMinutes, differenceInMinutes, hoursToMilliseconds } from 'date-fns';

import { buildCraving, buildNearbyCraving } from '../../../dev/api/builders/cravings';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['3 h ahead', hoursToMilliseconds(-3)],
  ['3 h behind', hoursToMilliseconds(3)],
])('with the device clock %s', (_description, clockOffsetMs) => {
  const prepare = ({ api }) => (api.clockOffsetMs = clockOffsetMs);
  const buildServerTime = minutes => addMinutes(Date.now() + clockOffsetMs, minutes).toISOString();
  const getMinutesFromServerTime = time =>
    differenceInMinutes(time, Date.now() + clockOffsetMs, { roundingMethod: 'round' });

  async function renderDetail() {
    const craving = buildCraving({ wantedBy: buildServerTime(1), createdAt: buildServerTime(0) });
    const params = { cravingId: craving.id };
    const environment = await renderScreen('CravingDetail', {
      params,
      cravings: [craving],
      prepare,
    });
    await screen.findByRole('timer');
    return environment;
  }

  test('the countdown shows the real time left', async () => {
    await renderDetail();

    expect(screen.getByRole('timer')).toHaveTextContent(/^(0:5\d|1:0\d)/);
  });

  test('a craving expires offline at its real time', async () => {
    const { setOnline } = await renderDetail();
    await setOnline(false);

    await act(() => jest.advanceTimersByTimeAsync(62_000));

    expect(await screen.findByText('Time ran out')).toBeOnTheScreen();
  });

  test('a craving for "In 1 h" is wanted in one real hour', async () => {
    const { api } = await renderScreen('CravingForm', {
      params: { text: 'Tamales de rajas' },
      prepare,
    });
    await pressButton('In 1 h');
    await pressButton('Check the location');

    await pressButton('Post craving');

    await screen.findByText('Craving posted!');
    expect(getMinutesFromServerTime(api.getRequests('post', '/cravings')[0].body.wantedBy)).toBe(
      60,
    );
  });

  test('a proposal suggests a real future time', async () => {
    const craving = buildNearbyCraving({ wantedBy: buildServerTime(120) });
    const params = { cravingId: craving.id };
    const { api } = await renderScreen('ProposalForm', {
      role: 'cook',
      params,
      cravings: [craving],
      prepare,
    });

    await pressButton('Offer at their budget');

    await screen.findByText('Proposal sent!');
    const [{ body }] = api.getRequests('post', '/cravings/{craving_id}/proposals');
    expect(getMinutesFromServerTime(body.readyAt)).toBe(60);
  });
});
