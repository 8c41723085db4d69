import { SetupError } from './settings';

/** Runs a program, and ends it with a plain message where the set-up is at fault. */
export function runEntry(program: () => Promise<void>): void {
  program().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
