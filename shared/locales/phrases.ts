/** Separate facts on one line, without those that are missing. */
export const dotted = (...facts: (string | false | 0 | null | undefined)[]): string => facts.filter(Boolean).join(' · ');

/** A change to a balance, with its sign even when it is a gain. */
export const signed = (change: number, format: (value: number) => string): string => (change > 0 ? '+' : '') + format(change);
