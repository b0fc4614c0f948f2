/** `SOAK=1` runs the trials at full size. */
export function sized(small: number, full: number): number {
  return process.env.SOAK === '1' ? full : small;
}
