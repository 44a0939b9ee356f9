/** Writes the list that Settings shows. Run `npx tsx scripts/licences.ts` after changing a dependency. */
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../dev/stack/directories';

function readText(...segments: string[]): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, ...segments), 'utf8');
}

/** Joins hard-wrapped lines, which would break twice on a phone. */
function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function readLicence(name: string) {
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
  const filename = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  return {
    name,
    identifier:
      JSON.parse(readText(directory, 'package.json')).license ??
      'See licence text',
    text: filename ? unwrapLines(readText(directory, filename)) : '',
  };
}

const licences = [
  {
    name: 'Poppins',
    identifier: 'OFL-1.1',
    text: unwrapLines(readText('src/assets/fonts/OFL.txt')),
  },
  ...Object.keys(JSON.parse(readText('package.json')).dependencies).map(
    readLicence,
  ),
];
writeFileSync(
  path.join(PROJECT_DIRECTORY, 'src/assets/licences.json'),
  `${JSON.stringify(licences, null, 2)}\n`,
);
