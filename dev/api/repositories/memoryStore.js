export function createWorkspaceTables() {
  return {
    members: new Map(),
    positions: new Map(),
    facets: new Map(),
    people: new Map(),
    evaluations: new Map(),
    erasedPersonIds: new Set(),
  };
}

export function createMemoryStore() {
  const tables = {accounts: new Map(), signInCodes: new Map(), sessions: new Map(), workspaces: new Map()};
  return {
    ...tables,
    /** A workspace that was deleted during a request has empty tables, as it does in SQL. */
    getWorkspaceTables: workspaceId => tables.workspaces.get(workspaceId)?.tables ?? createWorkspaceTables(),
    clearTables: () => Object.values(tables).forEach(table => table.clear()),
  };
}

export function deleteRows(table, isMatch) {
  for (const [key, row] of table) {
    if (isMatch(row)) {
      table.delete(key);
    }
  }
}

export function updateRow(table, key, changes) {
  if (table.has(key)) {
    table.set(key, {...table.get(key), ...changes});
  }
}
