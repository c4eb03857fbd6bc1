import Share from 'react-native-share';
import { shareFile, shareText } from '../share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('dismissing the share sheet is not an error', async () => {
  await shareFile({ uri: 'file:///a.png', mimeType: 'image/png' });
  await shareText('ABC123');
  expect(Share.open.mock.calls).toEqual([
    [{ url: 'file:///a.png', type: 'image/png', failOnCancel: false }],
    [{ message: 'ABC123', failOnCancel: false }],
  ]);
});
