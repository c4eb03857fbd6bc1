import Share from 'react-native-share';
import { shareFile, shareText } from '../share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('dismissing the share sheet is not an error', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });
  await shareFile({ uri: 'file:///a.png', mimeType: 'image/png' });
  expect(await shareText('ABC123')).toBe(false);
  expect(Share.open.mock.calls).toEqual([
    [{ url: 'file:///a.png', type: 'image/png', failOnCancel: false }],
    [{ message: 'ABC123', failOnCancel: false }],
  ]);
});
