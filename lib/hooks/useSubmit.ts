import { useState } from 'react';

import { messageOf } from '@/utils/errors';

interface Submission {
  isBusy: boolean;
  problem: string | null;
  submit(work: () => Promise<void>): void;
}

/** Runs what a button starts, and keeps its failure for showing beside the button. */
export function useSubmit(whatFailed: string): Submission {
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  return {
    isBusy,
    problem,
    submit(work) {
      setBusy(true);
      setProblem(null);
      work()
        .catch((error: unknown) => setProblem(`${whatFailed} ${messageOf(error)}`))
        .finally(() => setBusy(false));
    },
  };
}
