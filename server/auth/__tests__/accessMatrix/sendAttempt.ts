import { connectSocket } from '../../../../dev/testing/testSocket';

async function sendRequest(
  { app },
  name,
  account,
  { params, query, body, headers },
) {
  const [method, pattern] = name.split(' ');
  const response = await app.inject({
    method,
    url: pattern.replace(/:(\w+)/g, (_segment, key) => params[key]),
    query,
    payload: body,
    headers: {
      ...(account && { authorization: `Bearer ${account.accessToken}` }),
      ...headers,
    },
  });
  return {
    errorCode: response.statusCode >= 400 && response.json().code,
    text: response.body,
  };
}

async function sendEvent({ apiUrl }, name, account, { body }) {
  const socket = await connectSocket(apiUrl, account?.accessToken).catch(
    error => error,
  );
  if (!socket.connected)
    return { errorCode: socket.message, text: socket.message };
  const acknowledgement = await socket.emitWithAck(name, body);
  socket.disconnect();
  return {
    errorCode: acknowledgement.error?.code,
    text: JSON.stringify(acknowledgement),
  };
}

/** Resolves to `{errorCode, text}`. Without `account`, it sends no access token. */
export function sendAttempt(backend, name, account, request) {
  return (name.includes(' ') ? sendRequest : sendEvent)(
    backend,
    name,
    account,
    request,
  );
}
