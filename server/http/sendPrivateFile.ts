import path from 'node:path';
import type { FastifyReply } from 'fastify';

/** Sends a file that no cache may keep, honouring `Range`. */
export function sendPrivateFile(
  reply: FastifyReply,
  filePath: string,
): FastifyReply {
  return reply
    .header('Cache-Control', 'private, no-store')
    .header('Cross-Origin-Resource-Policy', 'cross-origin')
    .sendFile(path.basename(filePath), path.dirname(filePath), {
      cacheControl: false,
    });
}
