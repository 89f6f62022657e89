import {Linking} from 'react-native';
import {links} from './links';

const MAIL_URL = 'mailto:support@facetwise.example';

it('opens a URL for which canOpenURL is false', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await links.openUrl(MAIL_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(MAIL_URL);
});

it('rejects when no app opens the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(links.openUrl(MAIL_URL)).rejects.toThrow('No Activity found');
});
