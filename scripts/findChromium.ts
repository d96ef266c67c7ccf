import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
export function findChromium(): string {
  const environment: NodeJS.Dict<string> = process.env;
  const executablePath =
    environment.CHROMIUM_PATH ??
    (environment.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set.');
  return executablePath;
}
