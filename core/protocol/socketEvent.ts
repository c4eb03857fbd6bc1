import { z } from 'zod';
import { errorBodySchema } from './endpoint';

/** An event that the server pushes to clients. */
export interface ServerEvent<Payload = unknown> {
  name: string;
  payload: z.ZodType<Payload>;
}

/** An event that a client sends and the server acknowledges. */
export interface ClientEvent<
  Payload = unknown,
  Response = unknown,
> extends ServerEvent<Payload> {
  response: z.ZodType<Response>;
}

export function defineServerEvent<Payload>(event: ServerEvent<Payload>) {
  return event;
}

export function defineClientEvent<Payload, Response>(
  event: ClientEvent<Payload, Response>,
) {
  return event;
}

export const acknowledgementSchema = z.union([
  z.object({ error: errorBodySchema }),
  z.object({ data: z.unknown() }),
]);

export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
