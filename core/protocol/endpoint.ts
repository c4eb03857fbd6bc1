import { z } from 'zod';
import { SERVER_ERROR_CODES } from './errors';

/** The `maxBodyBytes` of a chunked upload. */
export const MAX_CHUNK_BYTES = 8 * 1024 * 1024;

/** One HTTP route, declared once for the server, the app and the OpenAPI document. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** May hold `:name` segments, which `params` describes. */
  path: string;
  summary: string;
  /** A route requires an access token unless this is true. */
  isPublic?: boolean;
  /** If true, the server refuses a caller without premium before it reads the body. */
  isPremium?: boolean;
  maxBodyBytes?: number;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** The parts of a request that the endpoint declares. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export const errorBodySchema = z.object({
  code: z.enum(SERVER_ERROR_CODES),
  message: z.string(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
