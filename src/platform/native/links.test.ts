import { Linking, Share } from 'react-native';

import { linkService } from './links';

test('opens a URL', async () => {
  await linkService.openUrl('https://example.com/');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});

test('rejects when no app can open the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(linkService.openUrl('geo:0,0')).rejects.toThrow('No Activity found');
});

test('resolves when the user dismisses the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await linkService.shareText('Menu');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Menu' });
});

test('delivers an incoming deep link', () => {
  const listener = jest.fn();
  linkService.onUrl(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'itacate://kitchens/1' });

  expect(listener).toHaveBeenCalledWith('itacate://kitchens/1');
});
