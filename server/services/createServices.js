import {createAccountService} from './accountService.js';
import {createAuthService} from './authService.js';
import {createCorrectionService} from './correctionService.js';
import {createEvaluationService} from './evaluationService.js';
import {createMemberService} from './memberService.js';
import {createPersonResultService} from './personResultService.js';
import {createReportService} from './reportService.js';
import {createStandardsService} from './standardsService.js';
import {createWorkspaceService} from './workspaceService.js';

/**
 * `dependencies` is `{repositories, mailer, rateLimiters, authSecret}`, and optionally
 * `generateSignInCode(email)` and `generateSessionToken(email)`, which are random by default.
 */
export function createServices(dependencies) {
  return {
    accounts: createAccountService(dependencies),
    auth: createAuthService(dependencies),
    corrections: createCorrectionService(dependencies),
    evaluations: createEvaluationService(dependencies),
    members: createMemberService(dependencies),
    personResults: createPersonResultService(dependencies),
    reports: createReportService(dependencies),
    standards: createStandardsService(dependencies),
    workspaces: createWorkspaceService(dependencies),
    checkHealth: () => dependencies.repositories.checkConnection(),
  };
}
