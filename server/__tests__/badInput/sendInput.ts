import { mapValues } from 'es-toolkit';
import { serializeJson } from './generateVariants';

const formatUrlValue = value => String(value).toWellFormed();

/** Resolves to the error code, or to `ok`. */
export async function sendRouteInput({ app }, { accessToken }, name, request) {
  const { params, query = {}, body, headers } = request;
  const [method, pattern] = name.split(' ');
  const isJson = body !== undefined && !Buffer.isBuffer(body);
  const response = await app.inject({
    method,
    url: pattern.replace(/:(\w+)/g, (_segment, key) =>
      encodeURIComponent(formatUrlValue(params[key])),
    ),
    query: mapValues(query, formatUrlValue),
    payload: isJson ? serializeJson(body) : body,
    headers: {
      authorization: `Bearer ${accessToken}`,
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  return response.statusCode < 400 ? 'ok' : response.json().code;
}

/**
 * Resolves to the error code, `ok` or `disconnected`. It writes the Socket.IO packet itself,
 * because the client's encoder overflows the stack on deep nesting.
 */
export function sendEventInput({ io: { engine } }, name, { body }) {
  const [eventPrefix, acknowledgementPrefix] = ['20', '30'];
  return new Promise(resolve => {
    function finishEvent(outcome) {
      engine.off('message', handleMessage).off('close', handleClose);
      resolve(outcome);
    }
    function handleMessage(packet) {
      if (!packet.startsWith(acknowledgementPrefix)) return;
      const [{ error }] = JSON.parse(
        packet.slice(acknowledgementPrefix.length),
      );
      finishEvent(error?.code ?? 'ok');
    }
    const handleClose = () => finishEvent('disconnected');
    engine.on('message', handleMessage).on('close', handleClose);
    engine.send(eventPrefix + serializeJson([name, body]));
  });
}
