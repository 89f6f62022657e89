import {createMemoryRepositories} from './repositories/createMemoryRepositories.js';
import {createMemoryStore} from './repositories/memoryStore.js';

export function createMemoryStorage() {
  const store = createMemoryStore();
  return {
    description: 'in memory',
    repositories: createMemoryRepositories(store),
    deleteData: async () => store.clearTables(),
    async close() {},
  };
}
