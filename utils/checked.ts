/** What a person typed, checked: either its value or a sentence that names the fault. */
export type Checked<T> = { ok: true; value: T } | { ok: false; problem: string };
