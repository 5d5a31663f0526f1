import { existsSync } from 'node:fs';
import path from 'node:path';

/** Public recordings and vectors that are kept beside the repository, not in it. */
export const sharedData = (...parts) => path.resolve(__dirname, '../../../shared/data', ...parts);

export const describeWithSharedData = existsSync(sharedData()) ? describe : describe.skip;
