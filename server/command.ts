/** A failure that the operator can fix. It is printed as one line, without a stack. */
export class CommandError extends Error {}

/** Runs the body of an entry point and exits with status 1 if it fails. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof CommandError ? error.message : error);
    process.exit(1);
  });
}

/** Resolves on the first SIGINT or SIGTERM. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}

/** Awaits `listening` and turns a busy port into a `CommandError` that names `variableName`. */
export async function explainBusyPort<Result>(
  listening: Promise<Result>,
  port: number,
  variableName: string,
): Promise<Result> {
  try {
    return await listening;
  } catch (error) {
    if (!String(error).includes('already in use')) throw error;
    throw new CommandError(
      `Port ${port} is in use. Stop the process that holds it, or set ${variableName} to a free port.`,
    );
  }
}
