import {readdirSync, readFileSync} from 'node:fs';
import en from '../../translations/en.json';

const source = ['src', 'platform']
  .flatMap(folder =>
    readdirSync(folder, {recursive: true}).map(file => `${folder}/${file}`),
  )
  .filter(file => /\.tsx?$/.test(file))
  .map(file => readFileSync(file, 'utf8'))
  .join('\n');

const keysOf = (node, path = []) =>
  typeof node === 'string'
    ? path.join('.')
    : Object.entries(node).flatMap(([name, child]) =>
        keysOf(child, [...path, name]),
      );

test('every string is used, by its key or by a template that can make it', () => {
  const templates = [...source.matchAll(/`([\w.]*\$\{[\w.${}[\]()]*)`/g)]
    .map(([, template]) => template.replace(/\$\{.*?\}/g, '\\w+'))
    .filter(pattern => /[a-z]{2}/.test(pattern))
    .map(pattern => new RegExp(`^${pattern}$`));
  const isUsed = key =>
    source.includes(`'${key}'`) ||
    templates.some(template => template.test(key));

  expect(
    keysOf(en).filter(key => !isUsed(key.replace(/_(one|other)$/, ''))),
  ).toEqual([]);
});
