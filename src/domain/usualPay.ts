/** How many of a worker's paid jobs their usual pay is worked out from. */
export const JOBS_FOR_USUAL_PAY = 5;

export const DAY_SHARES = [
  { label: '½ day', halves: 1 },
  { label: '1 day', halves: 2 },
  { label: '1½ days', halves: 3 },
] as const;

/** The commonest of the amounts, and on a tie the one that comes first. Null if there are none. */
export function usualPayOf(amounts: number[]): number | null {
  const times = amounts.map((amount) => amounts.filter((other) => other === amount).length);
  return amounts[times.indexOf(Math.max(...times))] ?? null;
}

export function payForShare(usualPay: number, halves: number): number {
  return Math.round((usualPay * halves) / 2);
}

/** Names pay that should not be carried on unnoticed. */
export function payNote(pay: number, usualPay: number | null | undefined): string | undefined {
  if (pay === 0) return 'no pay';
  if (!usualPay || pay === usualPay) return undefined;
  return DAY_SHARES.find(({ halves }) => payForShare(usualPay, halves) === pay)?.label;
}
