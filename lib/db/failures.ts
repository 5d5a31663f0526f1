import { messageOf } from '@/utils/errors';

/** SQLite's own words, which expo-sqlite passes on, and those of the files and localStorage under AsyncStorage. */
const KNOWN_FAILURES: [pattern: RegExp, message: string][] = [
  [
    /disk is full|no space left|out of space|quota/i,
    'The phone’s disk is full. Free some space, then try again.',
  ],
  [/malformed|not a database/i, 'The stored file is damaged, or is not a database.'],
  [/(database|table) is locked/i, 'The phone’s storage is busy. Try again in a moment.'],
];

/** In a browser expo-sqlite hides the cause of a failed statement, and a full disk is the likeliest. */
const OTHER_FAILURE = 'The phone’s storage failed. Check that it is not full, then try again.';

/** Rejects with a message fit to show, and with the original error as its cause. */
export async function inPlainWords<T>(work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (cause) {
    const known = KNOWN_FAILURES.find(([pattern]) => pattern.test(messageOf(cause)));
    throw new Error(known?.[1] ?? OTHER_FAILURE, { cause });
  }
}
