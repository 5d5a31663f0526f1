export type Queue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another. A failure goes to its own caller and does not hold up the rest. */
export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
