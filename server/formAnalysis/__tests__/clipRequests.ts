import { randomUUID } from 'node:crypto';

export function createSession(account, sizeBytes, overrides = {}) {
  return account.sendRequest('POST /form-sessions', {
    id: randomUUID(),
    angle: 'side',
    handedness: 'right',
    bowType: 'recurve',
    sizeBytes,
    ...overrides,
  });
}

export function sendChunk(account, id, bytes, contentRange) {
  return account.sendRequest(`PUT /form-sessions/${id}/video`, bytes, {
    headers: {
      'content-type': 'application/octet-stream',
      'content-range': contentRange,
    },
  });
}

/** Sends the bytes of `file` from `start` up to, but not including, `end`. */
export function sendRange(account, id, file, start = 0, end = file.length) {
  const contentRange = `bytes ${start}-${end - 1}/${file.length}`;
  return sendChunk(account, id, file.subarray(start, end), contentRange);
}

export async function uploadClip(account, file, overrides = {}) {
  const { body } = await createSession(account, file.length, overrides);
  await sendRange(account, body.id, file);
  return body.id;
}

export async function getSession(account, id) {
  return (await account.sendRequest(`GET /form-sessions/${id}`)).body;
}
