export interface Bar {
  key: string;
  label: string;
  /** A short label for an axis. */
  tick?: string;
  value: number;
  /** The value in words. */
  figure: string;
  detail?: string;
}

/** Returns can take a figure below zero, which draws as nothing. */
export const shareOf = (value: number, whole: number): `${number}%` => `${whole > 0 ? (100 * Math.max(0, value)) / whole : 0}%`;
