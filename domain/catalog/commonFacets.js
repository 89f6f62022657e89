/** The same on every phone, so that profiles and reports can refer to common facets without publishing them. */
export const COMMON_FACET_IDS = [
  'adaptability',
  'communication',
  'creativity',
  'customer-focus',
  'initiative',
  'job-knowledge',
  'judgment',
  'leadership',
  'productivity',
  'reliability',
  'teamwork',
  'work-quality',
];
