import axios, { type AxiosRequestConfig } from 'axios';
import {
  errorBodySchema,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
} from '../../../core/protocol/endpoint';
import { ServiceError } from '../../../core/protocol/errors';
import type { PlatformServices } from '../../platform/platformServices';

const REQUEST_TIMEOUT_MS = 30_000;

/** Resolves to the response body, or rejects with a `ServiceError`. */
export type RequestSender = (config: AxiosRequestConfig) => Promise<unknown>;

export interface ApiClient {
  /** `config` adds what an endpoint does not declare: a binary body, headers, progress. */
  callEndpoint<E extends Endpoint>(
    endpoint: E,
    request: EndpointRequest<E>,
    config?: AxiosRequestConfig,
  ): Promise<EndpointResponse<E>>;
}

export function createRequestSender({
  apiUrl,
  connectivity,
}: Pick<PlatformServices, 'apiUrl' | 'connectivity'>): RequestSender {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  function assertOnline() {
    if (!connectivity.getState().isOnline) {
      throw new ServiceError('offline', 'The device is offline');
    }
  }

  return async config => {
    assertOnline();
    try {
      return (await http.request<unknown>(config)).data;
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      const { data: body } = errorBodySchema.safeParse(error.response?.data);
      if (body) throw new ServiceError(body.code, body.message);
      assertOnline();
      throw new ServiceError('server_unavailable', error.message);
    }
  };
}

export function createApiClient(sendRequest: RequestSender): ApiClient {
  return {
    async callEndpoint(endpoint, request, config) {
      const { params, query, body } = request as {
        params?: Record<string, string>;
        query?: unknown;
        body?: unknown;
      };
      const responseBody = await sendRequest({
        method: endpoint.method,
        url: endpoint.path.replace(/:(\w+)/g, (_segment, name: string) =>
          encodeURIComponent(params?.[name] ?? ''),
        ),
        params: query,
        data: body,
        ...config,
      });
      // A captive portal answers 200 with its own page.
      const result = endpoint.response.safeParse(responseBody);
      if (!result.success) {
        throw new ServiceError(
          'server_unavailable',
          `${endpoint.method} ${endpoint.path} returned an unexpected body`,
        );
      }
      return result.data as EndpointResponse<typeof endpoint>;
    },
  };
}
