// In-memory implementation of the interface in server/repositories/, where each method is documented.
import {
  createAccountRepository,
  createSessionRepository,
  createSignInCodeRepository,
} from './accountRepositories.js';
import {createErasureRepository, createEvaluationRepository} from './evaluationRepositories.js';
import {createMemoryStore} from './memoryStore.js';
import {createReportRepository} from './reportRepository.js';
import {
  createMemberRepository,
  createStandardsRepository,
  createWorkspaceRepository,
} from './workspaceRepositories.js';

export function createMemoryRepositories(store = createMemoryStore()) {
  let previousTransaction = Promise.resolve();

  // Transactions run one at a time. They need no rollback, because services validate before they write.
  function runInTransaction(action) {
    const transaction = previousTransaction.then(() => action(repositories));
    previousTransaction = Promise.allSettled([transaction]);
    return transaction;
  }

  const repositories = {
    accounts: createAccountRepository(store),
    erasures: createErasureRepository(store),
    evaluations: createEvaluationRepository(store),
    members: createMemberRepository(store),
    reports: createReportRepository(store),
    sessions: createSessionRepository(store),
    signInCodes: createSignInCodeRepository(store),
    standards: createStandardsRepository(store),
    workspaces: createWorkspaceRepository(store),
    runInTransaction,
    runInSnapshot: runInTransaction,
    async checkConnection() {},
  };
  return repositories;
}
