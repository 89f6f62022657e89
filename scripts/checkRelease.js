// Refuses an appSettings.json that a store build cannot use.
const appSettings = require('../appSettings.json');
const {findSettingProblems} = require('./releaseRules');

const problems = findSettingProblems(appSettings);
if (problems.length > 0) {
  problems.forEach(problem => console.error(`appSettings.json: ${problem}`));
  process.exitCode = 1;
} else {
  console.log('appSettings.json is ready for a store build.');
}
