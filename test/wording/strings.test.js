import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import en from '../../src/localization/en';
import { listStrings } from './doseGuard';

const STRINGS = listStrings(en);

function lintScreenSource(source) {
  const eslintArguments = [
    'node_modules/eslint/bin/eslint.js',
    '--stdin',
    '--stdin-filename',
    'src/screens/Planted.jsx',
    '--format',
    'json',
  ];
  return JSON.parse(
    spawnSync(process.execPath, eslintArguments, { input: source }).stdout,
  )[0].messages;
}

test('no string scolds, shouts or treats the ceiling as an allowance', () => {
  const forbiddenPattern =
    /!|\bfail|\brelaps|\breset|\bdemo\b|\bsample\b|coming soon|sticks? (left|remaining)|allowance|next one/i;
  expect(STRINGS.filter(([, text]) => forbiddenPattern.test(text))).toEqual([]);
});

test('every localization key written in the source exists', () => {
  const keyPattern = new RegExp(
    `'((?:${Object.keys(en).join('|')})\\.[\\w.]+)'`,
    'g',
  );
  const usedKeys = fs
    .readdirSync('src', { recursive: true })
    .filter(fileName => /\.jsx?$/.test(fileName))
    .flatMap(fileName =>
      [
        ...fs
          .readFileSync(path.join('src', fileName), 'utf8')
          .matchAll(keyPattern),
      ].map(match => match[1]),
    );
  expect(
    usedKeys.filter(
      usedKey =>
        !STRINGS.some(
          ([key]) => key === usedKey || key.startsWith(`${usedKey}_`),
        ),
    ),
  ).toEqual([]);
});

test('lint refuses text written straight into JSX', () => {
  const plantedLines = [
    '<T>Less harm</T>',
    "<T>{'Less harm'}</T>",
    '<T label="Less harm" />',
    "<T>{flag ? 'Less harm' : null}</T>",
    '<T title={`${flag} mg`} />',
  ];
  const source = plantedLines
    .map(
      (line, index) =>
        `export const Planted${index} = ({ T, flag }) => flag && ${line};`,
    )
    .join('\n');
  const refusedLines = lintScreenSource(source)
    .filter(({ message }) => message.includes('localization'))
    .map(({ line }) => line);
  expect(refusedLines).toEqual([1, 2, 3, 4, 5]);
});
