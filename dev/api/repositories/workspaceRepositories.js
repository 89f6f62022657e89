import {createWorkspaceTables, updateRow} from './memoryStore.js';

const EPOCH = new Date(0);

export function createWorkspaceRepository({workspaces}) {
  async function findWorkspace(workspaceId) {
    return workspaces.get(workspaceId) ?? null;
  }

  return {
    findWorkspace,
    lockWorkspace: findWorkspace,

    async lockWorkspaceByCode(code) {
      return [...workspaces.values()].find(workspace => workspace.code === code) ?? null;
    },

    async listUserWorkspaces(userId) {
      return [...workspaces.values()]
        .filter(({tables}) => tables.members.has(userId))
        .map(({id, code, name, tables}) => ({id, code, name, role: tables.members.get(userId).role}));
    },

    async insertWorkspace(workspace) {
      const tables = createWorkspaceTables();
      workspaces.set(workspace.id, {...workspace, currentPeriodLabel: null, publishedAt: EPOCH, tables});
    },

    async updateJoinCode(workspaceId, code) {
      updateRow(workspaces, workspaceId, {code});
    },

    async updatePublication(workspaceId, publication) {
      updateRow(workspaces, workspaceId, publication);
    },

    async deleteWorkspace(workspaceId) {
      workspaces.delete(workspaceId);
    },
  };
}

export function createMemberRepository({accounts, getWorkspaceTables}) {
  const getMembers = workspaceId => getWorkspaceTables(workspaceId).members;

  return {
    async findOrCreateMember(workspaceId, userId, role) {
      const member = getMembers(workspaceId).get(userId) ?? {userId, role, progressCounts: []};
      getMembers(workspaceId).set(userId, member);
      return member;
    },

    async listMembers(workspaceId) {
      return [...getMembers(workspaceId).values()].map(({userId, role}) => ({...accounts.get(userId), role}));
    },

    async listProgressCounts(workspaceId) {
      return [...getMembers(workspaceId).values()].flatMap(({userId, progressCounts}) =>
        progressCounts.map(entry => ({userId, ...entry})),
      );
    },

    async updateRole(workspaceId, userId, role) {
      updateRow(getMembers(workspaceId), userId, {role});
    },

    async updateProgressCounts(workspaceId, userId, progressCounts) {
      updateRow(getMembers(workspaceId), userId, {progressCounts});
    },

    async deleteMember(workspaceId, userId) {
      getMembers(workspaceId).delete(userId);
    },
  };
}

export function createStandardsRepository({getWorkspaceTables}) {
  async function listItems(tableName, workspaceId, since = EPOCH) {
    const rows = [...getWorkspaceTables(workspaceId)[tableName].values()];
    return rows.filter(({changedAt}) => changedAt > since).map(({item}) => item);
  }

  return {
    listPositions: (workspaceId, since) => listItems('positions', workspaceId, since),
    listFacets: (workspaceId, since) => listItems('facets', workspaceId, since),
    listPeople: (workspaceId, since) => listItems('people', workspaceId, since),

    async saveStandards(workspaceId, standards, changedAt) {
      const tables = getWorkspaceTables(workspaceId);
      for (const [tableName, items] of Object.entries(standards)) {
        items.forEach(item => tables[tableName].set(item.id, {item, changedAt}));
      }
    },
  };
}
