/** Undoes whatever returned it: a timer, a subscription, a claim. Safe to call twice. */
export type Cancel = () => void;
