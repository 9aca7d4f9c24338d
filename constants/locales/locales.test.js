import { readdirSync, readFileSync } from 'node:fs';
import { STRINGS } from './index';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
const en = new Map(flatten(STRINGS.en));
const ko = new Map(flatten(STRINGS.ko));
const slots = (text) => [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]).sort();

test('English and Korean have the same keys', () => {
  expect([...ko.keys()].sort()).toEqual([...en.keys()].sort());
});

test('a translation is never blank, and fills the same slots', () => {
  for (const [key, text] of en) {
    expect([key, slots(ko.get(key))]).toEqual([key, slots(text)]);
    expect([key, text.trim() && ko.get(key).trim()]).not.toEqual([key, '']);
  }
});

test('every key that the code spells out exists', () => {
  const used = ['screens', 'components', 'hooks'].flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => file.endsWith('.js'))
      .flatMap((file) => [
        ...readFileSync(`${folder}/${file}`, 'utf8').matchAll(/\bt\(\s*'(.+?)'/g),
      ])
      .map((match) => match[1]),
  );
  expect(used.length).toBeGreaterThan(0);
  expect(used.filter((key) => !en.has(key) && !en.has(`${key}_other`))).toEqual([]);
});
