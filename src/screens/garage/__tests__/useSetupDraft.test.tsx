import { act, renderHook } from '@testing-library/react-native';
import { BLANK_SETUP_FIELDS } from '../../../../core/protocol/entities/garage';
import { ToastContext } from '../../../components/overlays/ToastContext';
import { AccountContext, ProfileContext } from '../../../data/contexts';
import { useSetupDraft } from '../useSetupDraft';

jest.mock('../../../crashReporting', () => ({
  reportUnexpectedError: jest.fn(),
}));

const SETUP = {
  ...BLANK_SETUP_FIELDS,
  id: 'setup',
  name: 'Outdoor',
  bowType: 'recurve',
};

test('a saved edit neither masks nor reverts a later change from another phone', async () => {
  const store = { updateRecord: jest.fn() };
  const { result, rerender } = renderHook(useSetupDraft, {
    initialProps: SETUP,
    wrapper: ({ children }) => (
      <AccountContext value={{ store }}>
        <ProfileContext value={{ bowType: 'recurve' }}>
          <ToastContext value={jest.fn()}>{children}</ToastContext>
        </ProfileContext>
      </AccountContext>
    ),
  });
  act(() => result.current.bindField('drawWeightLb').onChange(38));
  await act(result.current.saveEdits);

  const syncedSetup = { ...SETUP, drawWeightLb: 40 };
  rerender(syncedSetup);
  expect(result.current).toMatchObject({
    values: { drawWeightLb: 40 },
    canSave: false,
  });

  act(() => result.current.bindField('spine').onChange(600));
  await act(result.current.saveEdits);
  expect(store.updateRecord).toHaveBeenLastCalledWith('bowSetup', syncedSetup, {
    spine: 600,
  });
});
