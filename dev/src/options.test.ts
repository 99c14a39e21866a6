import { tmpdir } from 'node:os';
import { basename, dirname } from 'node:path';
import { readOptions } from './options';

const [cwd, folder] = [dirname(tmpdir()), basename(tmpdir())];
const read = (...args) => readOptions(args, cwd);

test('folders keep their order, and are relative to where the command was typed', () => {
  expect(read('--data', folder, '.', '--reset')).toMatchObject({
    dataSet: { dirs: [tmpdir(), cwd] },
    reset: true,
  });
  expect(read(`--data=${folder}/`)).toEqual(read('--data', tmpdir()));
});

test('each data set has a key of its own', () => {
  const sets = [read(), read('--bench'), read('--data', folder), read('--data', '.', folder)];
  expect(new Set(sets.map(({ dataSet }) => dataSet.key)).size).toBe(4);
});

test.each([
  [['--data'], /^Usage/],
  [[folder], /^Usage/],
  [['--rest'], /^Usage/],
  [['--bench', '--data', folder], /Leave out --bench/],
  [['--data', 'no-such-season'], /There is no folder .*no-such-season/],
])('%j is refused', (args, message) => {
  expect(() => read(...args)).toThrow(message);
});
