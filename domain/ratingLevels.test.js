import assert from 'node:assert/strict';
import {it} from 'node:test';
import {getRatingLevelIndex} from './ratingLevels.js';

it('getRatingLevelIndex maps both bounds of each level to that level', () => {
  const values = [0, 20, 25, 40, 45, 60, 65, 80, 85, 100];
  assert.deepEqual(values.map(getRatingLevelIndex), [0, 0, 1, 1, 2, 2, 3, 3, 4, 4]);
});
