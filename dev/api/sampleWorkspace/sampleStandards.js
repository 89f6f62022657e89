function createProfile(weightsByFacetId) {
  return Object.entries(weightsByFacetId).map(([facetId, weight]) => ({facetId, weight}));
}

export const SAMPLE_FACETS = [
  {
    id: 'northside-cash-accuracy',
    name: 'Cash accuracy',
    description: 'Handles payments, refunds and the till without errors.',
    levelDescriptions: [
      'The till is often off, and the cause stays unknown.',
      'Needs help with refunds and the closing count.',
      'The till balances on most days, and differences get reported.',
      'Rarely makes an error, even with a long line.',
      'Always balances, and helps others trace their differences.',
    ],
    interviewQuestion: 'Your till is twenty dollars short at closing. What do you do?',
    deleted: false,
  },
];

export const SALES_ASSOCIATE = {
  id: 'northside-sales-associate',
  title: 'Sales Associate',
  profile: createProfile({'customer-focus': 8, communication: 5, teamwork: 4, reliability: 3}),
  deleted: false,
};

export const CASHIER = {
  id: 'northside-cashier',
  title: 'Cashier',
  profile: createProfile({
    'northside-cash-accuracy': 9,
    reliability: 7,
    'customer-focus': 6,
    productivity: 3,
  }),
  deleted: false,
};

export const STORE_MANAGER = {
  id: 'northside-store-manager',
  title: 'Store Manager',
  profile: createProfile({leadership: 10, judgment: 8, communication: 6, 'customer-focus': 4, initiative: 4}),
  deleted: false,
};

/** A position that one manager created on their phone and that was never published. */
export const LOCAL_POSITION = {
  id: 'northside-stock-assistant',
  title: 'Stock Assistant',
  profile: createProfile({productivity: 7, reliability: 6, teamwork: 3}),
};

export const SAMPLE_POSITIONS = [SALES_ASSOCIATE, CASHIER, STORE_MANAGER];
