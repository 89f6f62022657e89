import {TEST_LOGINS} from '../testLogins.js';
import {CASHIER, LOCAL_POSITION, SALES_ASSOCIATE, STORE_MANAGER} from './sampleStandards.js';

// `scoreOffset` is added to every rating that the member gives.
const HR_LEAD = {...TEST_LOGINS.compiler, scoreOffset: 0};

const STORES = [
  {
    team: 'Downtown',
    manager: {...TEST_LOGINS.evaluator, scoreOffset: 1},
    associates: ['Amara Okafor', 'João Teixeira', 'Lily Chen', 'Omar Haddad', 'Chloe Bennett', 'Mateo Rivas'],
    cashiers: ['Nina Petrova', 'Samuel Adeyemi', 'Inês Carvalho'],
  },
  {
    team: 'Riverside',
    manager: {email: 'sofia@northside.example', displayName: 'Sofía Navarro', scoreOffset: 8},
    associates: ['Ethan Brooks', 'Yuki Tanaka', 'Camila Duarte', 'Noah Lindgren', 'Fatima Rahman'],
    cashiers: ['Lucas Moreau', 'Hannah Weiss', 'Andrés Molina'],
  },
  {
    team: 'Westgate Mall',
    manager: {email: 'viktor@northside.example', displayName: 'Viktor Novak', scoreOffset: -8},
    associates: ['Zoe Campbell', 'Ravi Menon', 'Beatriz Lopes', 'Jamal Wright', 'Elena Rossi'],
    cashiers: ['Tomás Herrera', 'Mei Lin', 'Owen Gallagher'],
  },
  {
    team: 'Airport',
    manager: {email: 'aisha@northside.example', displayName: 'Aisha Bello', scoreOffset: -2},
    associates: ['Daniel Kim', 'Lucía Ortega', 'Felix Hartmann', 'Maya Singh'],
    cashiers: ['Renata Alves', 'Caleb Foster'],
  },
  {
    team: 'Lakeview',
    manager: {email: 'tom@northside.example', displayName: 'Tom Whitaker', scoreOffset: 3},
    associates: ['Isabel Romero', 'Kofi Mensah', 'Emily Dawson'],
    cashiers: ['Hugo Martins', 'Leila Karimi'],
  },
];

const CANDIDATE_NAMES = [
  'Naomi Fischer',
  'Diego Salazar',
  'Priya Nair',
  'Gabriel Souza',
  'Erin Walsh',
  'Tariq Aziz',
  'Marina Costa',
  'Jonah Miller',
];
const SEASONAL_STAFF_NAMES = ['Ben Carter', 'Rosa Jiménez'];

export const MANAGERS = STORES.map(({manager}) => manager);

// The Lakeview manager sits on no panel, so calibration has no evidence about him.
const HIRING_PANEL = [HR_LEAD, ...MANAGERS.slice(0, -1)];
const INTERVIEWER_COUNT = 3;

function listStoreStaff({team, manager, associates, cashiers}) {
  return [
    {name: manager.displayName, position: STORE_MANAGER, evaluators: [HR_LEAD]},
    ...associates.map(name => ({name, position: SALES_ASSOCIATE, evaluators: [manager]})),
    ...cashiers.map(name => ({name, position: CASHIER, evaluators: [manager]})),
  ].map(person => ({...person, team}));
}

function createCandidate(name, candidateIndex) {
  const evaluators = Array.from(
    {length: INTERVIEWER_COUNT},
    (_, index) => HIRING_PANEL[(candidateIndex + index) % HIRING_PANEL.length],
  );
  return {name, kind: 'candidate', externalId: null, position: SALES_ASSOCIATE, evaluators};
}

export const SAMPLE_PEOPLE = [
  ...STORES.flatMap(listStoreStaff),
  ...CANDIDATE_NAMES.map(createCandidate),
  ...SEASONAL_STAFF_NAMES.map(name => ({name, position: LOCAL_POSITION, evaluators: [MANAGERS[1]]})),
].map((person, index) => ({
  id: `northside-person-${index + 1}`,
  kind: 'employee',
  externalId: `NS-${1001 + index}`,
  team: null,
  isPublished: person.position !== LOCAL_POSITION,
  ...person,
}));
