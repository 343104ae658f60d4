import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** The parent of `src` in a checkout, and of `dist` in a production build. */
export const SERVER_DIRECTORY = path.resolve(path.dirname(fileURLToPath(import.meta.url)), '..');
