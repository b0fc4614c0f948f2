export const AGE_BANDS = ['3-5', '6-8', '9-12'] as const;

export type AgeBand = (typeof AGE_BANDS)[number];

export function ageBandOf(birthYear: number, currentYear: number): AgeBand {
  const age = currentYear - birthYear;
  if (age >= 9) return '9-12';
  if (age >= 6) return '6-8';
  return '3-5';
}
