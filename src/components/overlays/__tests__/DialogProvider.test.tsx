import { act, renderHook } from '@testing-library/react-native';
import { DialogProvider, useDialogs } from '../DialogProvider';

jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetModalProvider: ({ children }) => children,
}));
jest.mock('../Sheet', () => ({ Sheet: () => null }));
jest.mock('../../../crashReporting', () => ({}));

test('a confirmation that another dialog replaces resolves to false', async () => {
  const { result } = renderHook(useDialogs, { wrapper: DialogProvider });
  let confirmation;
  act(() => {
    confirmation = result.current.requestConfirmation({ title: 'Delete?' });
  });
  act(() => result.current.showMenu('Round', []));

  expect(await confirmation).toBe(false);
});
