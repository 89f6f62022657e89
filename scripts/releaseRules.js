const DEVELOPMENT_PATH_PATTERN = /^(dev|benchmarks|e2e)\/|(^|\/)testing\/|\.test\.js$/;
// RFC 2606 and RFC 6761 reserve these names, so none of them reaches a real service.
const RESERVED_HOST_PATTERN = /(^|\.)(example|invalid|localhost|test|example\.(com|net|org))$/i;
const LOOPBACK_ADDRESS_PATTERN = /^(127(\.\d+){3}|\[::1\])$/;
const EMAIL_PATTERN = /^[^\s@]+@([^\s@]+\.[^\s@]+)$/;

/** `modulePaths` are relative to the project root, with forward slashes. */
function findDevelopmentModules(modulePaths) {
  return modulePaths.filter(
    modulePath => !modulePath.includes('node_modules/') && DEVELOPMENT_PATH_PATTERN.test(modulePath),
  );
}

function findHostProblem(hostname) {
  const isPlaceholder = RESERVED_HOST_PATTERN.test(hostname) || LOOPBACK_ADDRESS_PATTERN.test(hostname);
  return isPlaceholder ? 'must not use a placeholder or loopback host' : null;
}

function findUrlProblem(value) {
  const url = URL.canParse(value) ? new URL(value) : null;
  return url?.protocol === 'https:' ? findHostProblem(url.hostname) : 'must be an https URL';
}

function findEmailProblem(value) {
  const match = EMAIL_PATTERN.exec(value);
  return match ? findHostProblem(match[1]) : 'must be an email address';
}

const CHECKS_BY_SETTING = {
  apiUrl: findUrlProblem,
  supportEmail: findEmailProblem,
  websiteUrl: findUrlProblem,
};

/** Returns one message for each value of appSettings.json that a store build cannot use. */
function findSettingProblems(appSettings) {
  return Object.entries(CHECKS_BY_SETTING).flatMap(([name, findProblem]) => {
    const problem = findProblem(appSettings[name]);
    return problem ? [`${name} ${problem}, received ${JSON.stringify(appSettings[name])}`] : [];
  });
}

module.exports = {findDevelopmentModules, findSettingProblems};
