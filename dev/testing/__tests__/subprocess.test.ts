import { Subprocess } from '../subprocess';

const startNode = source => new Subprocess(process.execPath, ['-e', source]);

test('readStdout excludes standard error', async () => {
  const subprocess = startNode('console.error("a"); console.log("b")');
  expect(await subprocess.readStdout()).toBe('b\n');
});

test('an early exit rejects with the exit code and the output', async () => {
  const subprocess = startNode('console.error("no port"); process.exit(3)');
  const expectedMessage = 'exited with 3\nno port';
  await expect(subprocess.waitForOutput(/listening/)).rejects.toThrow(
    expectedMessage,
  );
  await expect(subprocess.readStdout()).rejects.toThrow(expectedMessage);
});
