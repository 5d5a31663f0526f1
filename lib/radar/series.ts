/** Timed values with a cheap mean over a window. Windows exclude `after` and include `upTo`. */
export interface Series {
  add(at: number, value: number): void;
  /** NaN for an empty window, so that no comparison with it holds. */
  mean(after: number, upTo: number): number;
}

/** Remembers at least the `keepMs` before the newest value, and at most twice that. */
export function createSeries(keepMs: number): Series {
  let times: number[] = [];
  /** `totals[i]` is the sum of the values before index `i`, which makes a mean two look-ups. */
  let totals = [0];

  function firstIndexAfter(time: number): number {
    let low = 0;
    let high = times.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((times[middle] ?? Infinity) > time) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  function forgetUpTo(time: number): void {
    const first = firstIndexAfter(time);
    const forgottenTotal = totals[first] ?? 0;
    times = times.slice(first);
    totals = totals.slice(first).map((total) => total - forgottenTotal);
  }

  return {
    add(at, value) {
      if (at - (times[0] ?? at) > 2 * keepMs) forgetUpTo(at - keepMs);
      totals.push((totals[times.length] ?? 0) + value);
      times.push(at);
    },
    mean(after, upTo) {
      const first = firstIndexAfter(after);
      const end = firstIndexAfter(upTo);
      return ((totals[end] ?? 0) - (totals[first] ?? 0)) / (end - first);
    },
  };
}
