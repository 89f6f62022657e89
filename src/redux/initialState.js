import {DEFAULT_LANGUAGE} from '@facetwise/domain/languages.js';

export const INITIAL_STATE = {
  // Collections: records by id, persisted under one storage key per record.
  facets: {},
  positions: {},
  people: {},
  evaluations: {},
  syncQueue: {},
  syncNotices: {},

  // Singletons: persisted under one storage key each.
  settings: {
    language: 'system',
    appearance: 'system',
    userName: '',
    hasCompletedOnboarding: false,
    teamFilter: null,
    lastBackupAt: null,
  },
  connection: {account: null, workspace: null, lastPullResult: null},

  // Not persisted.
  device: {language: DEFAULT_LANGUAGE, isOnline: true},
  session: {status: 'restoring'},
  storageStatus: {hasWriteFailed: false, unreadableRecordCount: 0},
  syncStatus: {errorCode: null, unappliedResultCount: 0},
};
