import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type {
  Endpoint,
  EndpointRequest,
  EndpointResponse,
} from '../../core/protocol/endpoint';
import { useAccount } from './contexts';

/** Without `request`, the key matches every query of `endpoint`. */
export function getApiQueryKey<E extends Endpoint>(
  endpoint: E,
  request?: EndpointRequest<E>,
): unknown[] {
  return ['api', endpoint.path, ...(request ? [request] : [])];
}

/** Reads an online-only resource. It is read again on focus and on reconnecting. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E>,
  options?: Omit<UseQueryOptions<EndpointResponse<E>>, 'queryKey' | 'queryFn'>,
) {
  const { api } = useAccount();
  return useQuery({
    queryKey: getApiQueryKey(endpoint, request),
    queryFn: () => api.callEndpoint(endpoint, request),
    subscribed: useIsFocused(),
    ...options,
  });
}
