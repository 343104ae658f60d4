import { createCachingConnection, MAX_CACHED_STATEMENT_COUNT } from './cachingConnection';

/** Each statement returns its last parameters as its row, and fails on the parameter 'invalid'. */
function createFakeDatabase() {
  const openStatements = new Set();
  const prepareAsync = jest.fn(async () => {
    let boundParams;
    const statement = {
      async executeForRawResultAsync(params) {
        if (params.includes('invalid')) throw new Error('Constraint failed');
        boundParams = params;
        return { getAllAsync: async () => [boundParams] };
      },
      finalizeAsync: async () => void openStatements.delete(statement),
    };
    openStatements.add(statement);
    return statement;
  });
  const connection = createCachingConnection({ prepareAsync, closeAsync: jest.fn() });
  return { connection, prepareAsync, openStatements };
}

test('a repeated statement is prepared once', async () => {
  const { connection, prepareAsync } = createFakeDatabase();

  await connection.executeSql('select ?', [1]);
  await connection.executeSql('select ?', [2]);

  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test('concurrent executions of one statement each return their own rows', async () => {
  const { connection } = createFakeDatabase();
  await connection.executeSql('select ?', [0]);

  const results = await Promise.all([1, 2].map((id) => connection.executeSql('select ?', [id])));

  expect(results).toEqual([[[1]], [[2]]]);
});

test('statements beyond the limit are finalised', async () => {
  const { connection, openStatements } = createFakeDatabase();

  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT + 5; index += 1)
    await connection.executeSql(`select ${index}`, []);

  expect(openStatements.size).toBe(MAX_CACHED_STATEMENT_COUNT);
});

test('a statement that fails is finalised', async () => {
  const { connection, openStatements } = createFakeDatabase();

  await expect(connection.executeSql('select ?', ['invalid'])).rejects.toThrow('Constraint failed');

  expect(openStatements.size).toBe(0);
});

test('closing finalises every statement', async () => {
  const { connection, openStatements } = createFakeDatabase();
  await connection.executeSql('select 1', []);

  await connection.close();

  expect(openStatements.size).toBe(0);
});
