import { CommandError, runCommand } from '../../server/command';

export interface AccuracyFigure {
  name: string;
  measured: string;
  /** Omitted for a figure that is reported without a target. */
  target?: { description: string; isMet: boolean };
}

/** The DIRECTORY argument of an accuracy script that reads a reference set. */
export function getDirectoryArgument(): string {
  const [directory] = process.argv.slice(2);
  if (!directory)
    throw new CommandError(
      'Pass the directory of the reference set after `--`.',
    );
  return directory;
}

/** Prints each figure beside its target, and exits with status 1 if a target is missed. */
export function runAccuracyReport(
  measureFigures: () => Promise<AccuracyFigure[]>,
): void {
  runCommand(async () => {
    for (const { name, measured, target } of await measureFigures()) {
      const verdict = target
        ? ` (${target.isMet ? 'target' : 'MISSES'} ${target.description})`
        : '';
      console.log(`${name}: ${measured}${verdict}`);
      if (target?.isMet === false) process.exitCode = 1;
    }
  });
}
