import { ALERT_RULES, REFUSALS } from '@butcher/domain';
import { ar } from './ar';
import { en } from './en';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(strings, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const english = new Map(flatten(en));
const arabic = new Map(flatten(ar));
const stems = (strings) => [...new Set([...strings.keys()].map((key) => key.replace(PLURAL, '')))].sort();
const placeholders = (text) => [...new Set(text.match(/{{\w+}}/g) ?? [])].sort();

test('both languages have the same strings', () => {
  expect(stems(arabic)).toEqual(stems(english));
});

test.each([
  ['en', english],
  ['ar', arabic],
])('every plural in %s has all its forms', (language, strings) => {
  const forms = language === 'ar' ? ['zero', 'one', 'two', 'few', 'many', 'other'] : ['one', 'other'];
  const plurals = [...english.keys(), ...arabic.keys()]
    .filter((key) => PLURAL.test(key))
    .map((key) => key.replace(PLURAL, ''));
  expect(plurals.flatMap((stem) => forms.map((form) => `${stem}_${form}`)).filter((key) => !strings.has(key))).toEqual(
    [],
  );
});

test('a translation has the same values as its English, and is in Arabic', () => {
  const shared = [...english].filter(([key]) => !PLURAL.test(key) || key.endsWith('_other'));
  expect(
    shared.filter(([key, text]) => String(placeholders(arabic.get(key) ?? '')) !== String(placeholders(text))),
  ).toEqual([]);
  expect(
    shared.filter(
      ([key, text]) => /[a-z]{3}/.test(text.replace(/{{\w+}}/g, '')) && !/[ء-ي]/.test(arabic.get(key) ?? ''),
    ),
  ).toEqual([]);
});

test('every refusal code and alert rule is worded', () => {
  expect(Object.keys(REFUSALS).filter((code) => !arabic.has(`failures.${code}`))).toEqual([]);
  expect(ALERT_RULES.filter((rule) => ![...arabic.keys()].some((key) => key.includes(`.${rule}`)))).toEqual([]);
});
