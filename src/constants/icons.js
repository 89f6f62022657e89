const POSITION_ICONS = {
  accountant: 'calculator-variant-outline',
  'administrative-assistant': 'clipboard-text-outline',
  cashier: 'cash-register',
  cook: 'chef-hat',
  'customer-service-agent': 'headset',
  driver: 'truck-outline',
  'maintenance-technician': 'wrench-outline',
  'marketing-specialist': 'bullhorn-outline',
  nurse: 'medical-bag',
  'project-manager': 'chart-gantt',
  'sales-associate': 'tag-outline',
  'software-developer': 'code-tags',
  'store-manager': 'storefront-outline',
  teacher: 'school-outline',
  'warehouse-worker': 'package-variant-closed',
};

const FACET_ICONS = {
  adaptability: 'swap-horizontal',
  communication: 'message-text-outline',
  creativity: 'lightbulb-on-outline',
  'customer-focus': 'account-heart-outline',
  initiative: 'rocket-launch-outline',
  'job-knowledge': 'book-open-outline',
  judgment: 'scale-balance',
  leadership: 'flag-outline',
  productivity: 'speedometer',
  reliability: 'clock-check-outline',
  teamwork: 'account-group-outline',
  'work-quality': 'medal-outline',
};

export function getPositionIcon(position) {
  return POSITION_ICONS[position.seedKey] ?? 'briefcase-outline';
}

export function getFacetIcon(facet) {
  return FACET_ICONS[facet.id] ?? 'diamond-stone';
}
