/** "+2.0", "−3.5" or "0.0". */
export function signed(value: number, digits: number): string {
  const sign = value === 0 ? '' : value < 0 ? '−' : '+';
  return `${sign}${Math.abs(value).toFixed(digits)}`;
}
