// Each array of `ratings` is one evaluation, newest first, with one value per facet of the suggested profile.
// An array with a null value is a draft.
export const SAMPLE_PEOPLE = [
  {
    name: 'Ana Ribeiro',
    seedKey: 'sales-associate',
    team: 'Downtown',
    ratings: [
      [90, 85, 80, 60],
      [85, 80, 75, 60],
      [75, 75, 75, 55],
      [70, 70, 70, 60],
    ],
  },
  {name: 'Daniel Okafor', seedKey: 'sales-associate', kind: 'candidate', ratings: [[70, 75, 75, 95]]},
  {
    name: 'Lucía Ortega',
    seedKey: 'sales-associate',
    team: 'Riverside',
    ratings: [
      [70, 75, 75, 95],
      [75, 70, 80, 95],
    ],
  },
  {name: 'Noah Fischer', seedKey: 'sales-associate', team: 'Downtown', ratings: [[90, 85, null, null]]},
  {name: 'Priya Nair', seedKey: 'sales-associate', team: 'Riverside', ratings: [[65, 65, 80, 90]]},
  {name: 'Tom Walsh', seedKey: 'sales-associate', kind: 'candidate', ratings: [[50, 55, 60, 65]]},
  {name: 'Grace Kim', seedKey: 'store-manager', team: 'Downtown', ratings: []},
  {
    name: 'Omar Haddad',
    seedKey: 'store-manager',
    team: 'Riverside',
    ratings: [
      [85, 80, 75, 85, 90],
      [80, 75, 75, 80, 90],
    ],
  },
  {name: 'Inês Magalhães', seedKey: 'cashier', team: 'Downtown', ratings: [[80, 70, 75, 65, 85]]},
  {name: 'Sean O’Neil', seedKey: 'cashier', team: 'Riverside', ratings: []},
];
