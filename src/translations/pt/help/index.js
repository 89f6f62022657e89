import account from './account.json';
import evaluator from './evaluator.json';
import files from './files.json';
import profiler from './profiler.json';
import report from './report.json';
import results from './results.json';
import roster from './roster.json';
import settings from './settings.json';
import sync from './sync.json';

export default {
  ...account,
  ...evaluator,
  ...files,
  ...profiler,
  ...report,
  ...results,
  ...roster,
  ...settings,
  ...sync,
};
