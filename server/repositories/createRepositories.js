import {createAccountRepository} from './accountRepository.js';
import {createErasureRepository} from './erasureRepository.js';
import {createEvaluationRepository} from './evaluationRepository.js';
import {createMemberRepository} from './memberRepository.js';
import {createReportRepository} from './reportRepository.js';
import {createSessionRepository} from './sessionRepository.js';
import {createSignInCodeRepository} from './signInCodeRepository.js';
import {createStandardsRepository} from './standardsRepository.js';
import {createWorkspaceRepository} from './workspaceRepository.js';

function bindRepositories(executor) {
  return {
    accounts: createAccountRepository(executor),
    erasures: createErasureRepository(executor),
    evaluations: createEvaluationRepository(executor),
    members: createMemberRepository(executor),
    reports: createReportRepository(executor),
    sessions: createSessionRepository(executor),
    signInCodes: createSignInCodeRepository(executor),
    standards: createStandardsRepository(executor),
    workspaces: createWorkspaceRepository(executor),
  };
}

export function createRepositories(database) {
  function runWithMode(transactionMode, action) {
    return database.runInTransaction(transactionMode, executor => action(bindRepositories(executor)));
  }

  return {
    ...bindRepositories(database),

    /** Calls `action(repositories)`, whose writes commit together unless it throws. */
    runInTransaction: action => runWithMode('ISOLATION LEVEL READ COMMITTED', action),

    /** Calls `action(repositories)`, whose reads all see the same committed state. */
    runInSnapshot: action => runWithMode('ISOLATION LEVEL REPEATABLE READ READ ONLY', action),

    checkConnection: () => database.query('SELECT 1'),
  };
}
