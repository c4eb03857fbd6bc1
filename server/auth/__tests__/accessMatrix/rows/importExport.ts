import { imports } from '../../../../db/schema/imports';
import { SIGNED_IN } from '../scenario';

const NEW_IMPORT = { fileName: 'scores.csv', sizeBytes: 1, timeZone: 'UTC' };

function createImportRow(name, request = {}) {
  return {
    name,
    allowed: ['owner'],
    async arrange({ dependencies, ownerId }) {
      const createdAt = new Date().toISOString();
      const [{ id }] = await dependencies.database
        .insert(imports)
        .values({ ...NEW_IMPORT, ownerId, createdAt, status: 'imported' })
        .returning();
      return { params: { id }, secret: id, ...request };
    },
  };
}

export const rows = [
  {
    name: 'POST /imports',
    allowed: SIGNED_IN,
    arrange: () => ({ body: NEW_IMPORT }),
  },
  createImportRow('GET /imports'),
  createImportRow('GET /imports/:id'),
  createImportRow('PUT /imports/:id/file', {
    body: Buffer.alloc(1),
    headers: {
      'content-type': 'application/octet-stream',
      'content-range': 'bytes 0-0/1',
    },
  }),
  createImportRow('POST /imports/:id/preview', { body: {} }),
  createImportRow('POST /imports/:id/confirm', { body: {} }),
  createImportRow('POST /imports/:id/undo', { body: {} }),
  createImportRow('DELETE /imports/:id', { secret: undefined }),
  {
    name: 'GET /export/link',
    allowed: ['owner'],
    arrange: ({ ownerId }) => ({ secret: ownerId }),
  },
  {
    name: 'GET /export.zip',
    allowed: SIGNED_IN,
    arrange: async ({ getSignedQuery }, actor) => ({
      query: await getSignedQuery(actor, '/export.zip'),
    }),
  },
];
