import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AccountContext } from '../../../data/contexts';
import { useIsPremium } from '../../../data/useIsPremium';
import { BillingError, unavailableBilling } from '../../../platform/billing';
import { PlatformContext } from '../../../platform/PlatformContext';
import { usePaywall } from '../usePaywall';

jest.mock('../../../data/useIsPremium');

async function renderPaywall(billing, isPremium) {
  useIsPremium.mockReturnValue(isPremium);
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  const { result } = renderHook(usePaywall, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <PlatformContext value={{ billing }}>
          <AccountContext value={{}}>{children}</AccountContext>
        </PlatformContext>
      </QueryClientProvider>
    ),
  });
  await waitFor(() => expect(result.current.isWaiting).toBe(false));
  return result;
}

test.each([
  [false, 'Premium cannot be bought in this version of Nockline.'],
  [true, null],
])(
  'without a store, isPremium %p shows the error %p',
  async (isPremium, expected) => {
    const result = await renderPaywall(unavailableBilling, isPremium);
    expect(result.current.errorMessage).toBe(expected);
  },
);

test('products that failed to load can be reloaded', async () => {
  const getStatus = jest
    .fn()
    .mockRejectedValueOnce(new BillingError('Unavailable.'))
    .mockResolvedValue({ products: [{ id: 'yearly' }], receipt: null });
  const result = await renderPaywall({ getStatus }, false);
  expect(result.current.errorMessage).toBe('The store says: Unavailable.');

  await act(result.current.reloadProducts);
  await waitFor(() =>
    expect(result.current).toMatchObject({
      productId: 'yearly',
      errorMessage: null,
      reloadProducts: null,
    }),
  );
});
