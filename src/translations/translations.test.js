import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ROUTES} from '../navigation/routeNames';
import {API_ERROR_CODES} from '../services/api/ApiError';
import {createI18n} from './createI18n';
import en from './en';
import es from './es';
import pt from './pt';

const SOURCE_DIRECTORY = path.dirname(require.resolve('../App'));
const HELP_TOPICS = ['Startup', ...Object.values(ROUTES).filter(routeName => routeName !== ROUTES.TABS)];
/** Matches a string literal that starts with the name of a translation area, such as 'common.save'. */
const KEY_LITERAL_PATTERN = new RegExp(`(?<=')(${Object.keys(en).join('|')})(\\.\\w+)+(?=')`, 'g');

/** Returns `[key, text]` for every string in `resource`. */
function listEntries(resource, parentKeys = []) {
  return typeof resource === 'string'
    ? [[parentKeys.join('.'), resource]]
    : Object.entries(resource).flatMap(([key, value]) => listEntries(value, [...parentKeys, key]));
}

function listKeysWithSuffix(resource, suffix) {
  return listEntries(resource)
    .filter(([key]) => key.endsWith(suffix))
    .map(([key]) => key.slice(0, -suffix.length))
    .sort();
}

function getPlaceholdersByKey(resource) {
  return Object.fromEntries(
    listEntries(resource).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

function listKeysInSource() {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => fileName.endsWith('.js') && !/\.test\.js$|^testing/.test(fileName))
    .flatMap(
      fileName =>
        readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').match(KEY_LITERAL_PATTERN) ?? [],
    );
}

it.each(Object.entries({pt, es}))('%s has the keys and placeholders of en', (_language, resource) => {
  expect(getPlaceholdersByKey(resource)).toEqual(getPlaceholdersByKey(en));
});

describe.each(Object.entries({en, pt, es}))('%s', (_language, resource) => {
  it('has no blank text', () => {
    expect(listEntries(resource).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has both forms of every plural', () => {
    expect(listKeysWithSuffix(resource, '_one')).toEqual(listKeysWithSuffix(resource, '_other'));
  });

  it('has Help with a title, an introduction and steps for every route', () => {
    const incompleteTopics = HELP_TOPICS.filter(topic => {
      const {title, intro, steps = []} = resource.help[topic] ?? {};
      return !title || !intro || steps.length === 0 || steps.some(step => !step.title || !step.text);
    });
    expect(incompleteTopics).toEqual([]);
  });
});

it('defines every key that the source names', () => {
  const i18n = createI18n('en');
  const usedKeys = [...listKeysInSource(), ...API_ERROR_CODES.map(code => `apiErrors.${code}`)];
  expect(usedKeys).toContain('common.save');
  expect(usedKeys.filter(key => !i18n.exists(key, {count: 2}))).toEqual([]);
});

it('logs an error for a missing key, which fails the test that renders it', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  createI18n('en').t('common.absent');
  expect(consoleError).toHaveBeenCalledWith('Missing translation key: common.absent');
});
