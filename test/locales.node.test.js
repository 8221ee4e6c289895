import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import en from '../locales/en.json';
import ja from '../locales/ja.json';
import nativeEn from '../locales/native/en.json';
import nativeJa from '../locales/native/ja.json';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../src');
const PLURAL_SUFFIX = /_(one|other)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

const getKeys = (texts) =>
  new Set(flattenTexts(texts).map(([key]) => key.replace(PLURAL_SUFFIX, '')));

const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.js'))
  .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
  .join('\n');
const findInSource = (pattern) => Array.from(source.matchAll(pattern), (match) => match[1]);

test('both languages have the same keys', () => {
  expect(getKeys(ja)).toEqual(getKeys(en));
});

test('the system prompts have the same keys in both languages', () => {
  expect(getKeys(nativeJa)).toEqual(getKeys(nativeEn));
});

test('every key that the code names exists', () => {
  const keys = getKeys(en);
  expect(findInSource(/\bt\(\s*'([^']+)'/g).filter((key) => !keys.has(key))).toEqual([]);
});

test('every key is used', () => {
  const literals = new Set(findInSource(/'([\w.]+)'/g));
  const templatePrefixes = findInSource(/`(\w+\.[\w.]*)\$\{/g);
  // In a key built from a template, the segment after the prefix must occur in the code.
  const isUsedInTemplate = (key) =>
    templatePrefixes.some(
      (prefix) => key.startsWith(prefix) && source.includes(key.slice(prefix.length).split('.')[0]),
    );
  expect([...getKeys(en)].filter((key) => !literals.has(key) && !isUsedInTemplate(key))).toEqual(
    [],
  );
});

test('every placeholder is a name that the code has', () => {
  const placeholders = JSON.stringify([en, ja]).match(/(?<={{)\w+/g);
  expect(placeholders.filter((name) => !new RegExp(`\\b${name}\\b`).test(source))).toEqual([]);
});

test('Japanese has no plural forms, which Hermes would select by English rules', () => {
  expect(flattenTexts(ja).filter(([key]) => PLURAL_SUFFIX.test(key))).toEqual([]);
});
