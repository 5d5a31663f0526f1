/** Undoes whatever returned it: a timer, a subscription, a claim. Safe to call twice. */
export type Cancel = () => void;

/** What a person typed, checked: either its value or a sentence that names the fault. */
export type Checked<T> = { ok: true; value: T } | { ok: false; problem: string };

/** A null value is a gap in the line. */
export type ChartPoint = { offsetMs: number; value: number | null };
