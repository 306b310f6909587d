import { fileURLToPath } from 'node:url';

/** Returns the absolute path of `relativePath` in the repository. */
export const resolveProjectPath = (relativePath = '.') =>
  fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
