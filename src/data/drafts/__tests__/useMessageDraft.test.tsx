import { act, renderHook } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../dev/testing/memoryStorage';
import { ToastContext } from '../../../components/overlays/ToastContext';
import { AccountContext } from '../../contexts';
import { JsonStorage } from '../../storage/jsonStorage';
import { DraftStore } from '../draftStore';
import { useMessageDraft } from '../useMessageDraft';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));

/** A second call with the same `storedValues` simulates a restart. */
async function renderDraft(storedValues = new Map()) {
  const drafts = await DraftStore.openStore(
    new JsonStorage(createMemoryStorage(storedValues)),
  );
  function Providers({ children }) {
    return (
      <AccountContext value={{ drafts }}>
        <ToastContext value={jest.fn()}>{children}</ToastContext>
      </AccountContext>
    );
  }
  return renderHook(() => useMessageDraft('link'), { wrapper: Providers })
    .result;
}

test('a retry after a restart keeps the message id, and edited text gets a new one', async () => {
  const storedValues = new Map();
  const draft = await renderDraft(storedValues);
  await act(async () => draft.current.setText('Windy'));
  const messageId = await act(async () =>
    draft.current.reserveMessageId('Windy'),
  );

  const restoredDraft = await renderDraft(storedValues);
  const reserveId = body =>
    act(async () => restoredDraft.current.reserveMessageId(body));
  expect(restoredDraft.current.text).toBe('Windy');
  expect(await reserveId('Windy')).toBe(messageId);
  expect(await reserveId('Windy today')).not.toBe(messageId);
});

test('a confirmation removes only the text of its own message', async () => {
  const draft = await renderDraft();
  await act(async () => draft.current.setText('Windy'));
  const messageId = await act(async () =>
    draft.current.reserveMessageId('Windy'),
  );
  await act(async () => draft.current.setText('Windy and cold'));

  await act(async () => draft.current.confirmMessage('otherMessageId'));
  expect(draft.current.text).toBe('Windy and cold');
  await act(async () => draft.current.confirmMessage(messageId));
  expect(draft.current.text).toBe('and cold');
});
