import { isUndefined, omitBy } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  errorBodySchema,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
} from '../../core/protocol/endpoint';
import type { Caller } from '../auth/authentication';

type HandlerRequest<E extends Endpoint> = EndpointRequest<E> &
  Pick<FastifyRequest, 'ip' | 'headers'> &
  (E extends { isPublic: true } ? unknown : { caller: Caller });

/** Serves `endpoint`. Its schemas validate the request and strip the response. */
export function registerEndpoint<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handleRequest: (request: HandlerRequest<E>) => Promise<EndpointResponse<E>>,
): void {
  const { params, query, body, isPublic, isPremium } = endpoint;
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.maxBodyBytes,
    config: { isPublic, isPremium },
    schema: {
      summary: endpoint.summary,
      security: isPublic ? [] : [{ accessToken: [] }],
      ...omitBy({ params, querystring: query, body }, isUndefined),
      response: { 200: endpoint.response, default: errorBodySchema },
    },
    handler: request => handleRequest(request as HandlerRequest<E>),
  });
}
