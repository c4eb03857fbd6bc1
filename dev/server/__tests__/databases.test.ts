import { userInfo } from 'node:os';
import { Client } from 'pg';
import { getDevDatabaseUrl } from '../databases';

afterEach(() => jest.restoreAllMocks());

test.each([
  [{}, userInfo().username],
  [{ DATABASE_URL: 'postgres://localhost/scores' }, userInfo().username],
  [{ DATABASE_URL: 'postgres://localhost/scores', PGUSER: 'a b' }, 'a b'],
  [{ DATABASE_URL: 'postgres://maya@localhost/scores', PGUSER: 'tom' }, 'maya'],
  [{ DATABASE_URL: 'postgres://localhost/scores?user=maya' }, 'maya'],
])(
  'with environment %j, the database user is %s',
  (environment, expectedUser) => {
    jest.replaceProperty(process, 'env', environment);
    expect(new Client(getDevDatabaseUrl()).user).toBe(expectedUser);
  },
);
