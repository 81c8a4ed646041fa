export const CONTRACT_TYPES = [
  'internship',
  'apprenticeship',
  'studentJob',
  'fixedTerm',
  'permanent',
] as const;
