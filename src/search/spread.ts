/** Up to `most` whole numbers, spread evenly from 0 to `last`. */
export function spread(last: number, most: number): number[] {
  const count = Math.min(most, last + 1);
  return Array.from({ length: count }, (_, at) => Math.round((at * last) / (count - 1 || 1)));
}
