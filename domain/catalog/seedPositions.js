/** Suggested weights by facet id, for each seedKey. */
const SUGGESTED_WEIGHTS = {
  accountant: {'work-quality': 9, 'job-knowledge': 8, reliability: 7, judgment: 5, communication: 3},
  'administrative-assistant': {
    reliability: 8,
    communication: 7,
    'work-quality': 7,
    productivity: 5,
    initiative: 3,
  },
  cashier: {reliability: 8, 'customer-focus': 7, 'work-quality': 7, productivity: 5, teamwork: 3},
  cook: {'work-quality': 9, productivity: 7, reliability: 6, teamwork: 5, creativity: 3},
  'customer-service-agent': {
    'customer-focus': 9,
    communication: 8,
    'job-knowledge': 5,
    productivity: 4,
    adaptability: 4,
  },
  driver: {reliability: 9, judgment: 8, productivity: 5, 'customer-focus': 3},
  'maintenance-technician': {
    'job-knowledge': 9,
    'work-quality': 8,
    reliability: 6,
    judgment: 5,
    initiative: 4,
  },
  'marketing-specialist': {creativity: 9, communication: 8, 'customer-focus': 6, initiative: 5, teamwork: 4},
  nurse: {'job-knowledge': 9, judgment: 9, reliability: 8, communication: 7, teamwork: 7},
  'project-manager': {leadership: 8, communication: 8, judgment: 7, reliability: 6, adaptability: 5},
  'sales-associate': {'customer-focus': 8, communication: 5, teamwork: 4, reliability: 3},
  'software-developer': {
    'work-quality': 9,
    'job-knowledge': 8,
    teamwork: 6,
    productivity: 5,
    communication: 4,
    creativity: 4,
  },
  'store-manager': {leadership: 9, judgment: 7, 'customer-focus': 6, communication: 5, reliability: 5},
  teacher: {communication: 9, 'job-knowledge': 8, adaptability: 6, reliability: 5, creativity: 4},
  'warehouse-worker': {reliability: 8, productivity: 8, 'work-quality': 5, teamwork: 4},
};

export const SEED_KEYS = Object.keys(SUGGESTED_WEIGHTS);

/** Returns the suggested profile for `seedKey`, or null if `seedKey` is not a seeded position's. */
export function getSuggestedProfile(seedKey) {
  if (!SEED_KEYS.includes(seedKey)) {
    return null;
  }
  return Object.entries(SUGGESTED_WEIGHTS[seedKey]).map(([facetId, weight]) => ({facetId, weight}));
}
