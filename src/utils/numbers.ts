export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The epsilon keeps a quotient such as 719.9999999 from becoming 718. */
export function roundDownToEven(value: number): number {
  return 2 * Math.floor(value / 2 + 1e-6);
}
