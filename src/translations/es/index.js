import account from './account.json';
import apiErrors from './apiErrors.json';
import common from './common.json';
import evaluator from './evaluator.json';
import files from './files.json';
import profiler from './profiler.json';
import report from './report.json';
import results from './results.json';
import roster from './roster.json';
import settings from './settings.json';
import sync from './sync.json';
import help from './help';

export default {
  account,
  apiErrors,
  common,
  evaluator,
  files,
  profiler,
  report,
  results,
  roster,
  settings,
  sync,
  help,
};
