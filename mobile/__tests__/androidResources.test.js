// A reference to a missing resource fails the Gradle build, which the test suite does not run.
import fs from 'node:fs';
import path from 'node:path';

const MAIN_DIRECTORY = path.join(__dirname, '../android/app/src/main');
// Names that start with abc_ belong to AppCompat.
const REFERENCE_PATTERN = /@(?:color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g;
const FILE_RESOURCE_PATTERN = /^res\/([a-z]+)[^/\n]*\/(\w+)\./gm;
const VALUE_RESOURCE_PATTERN = /<(color|string|style) name="(\w+)"/g;

const listResources = (text, pattern) => [...text.matchAll(pattern)].map(([, type, name]) => `@${type}/${name}`);

test('the Android project defines each resource that it references', () => {
  const filePaths = fs.readdirSync(MAIN_DIRECTORY, {recursive: true});
  const xmlText = filePaths
    .filter(filePath => filePath.endsWith('.xml'))
    .map(filePath => fs.readFileSync(path.join(MAIN_DIRECTORY, filePath), 'utf8'))
    .join('\n');

  const definedResources = [
    ...listResources(filePaths.join('\n'), FILE_RESOURCE_PATTERN),
    ...listResources(xmlText, VALUE_RESOURCE_PATTERN),
  ];

  expect(xmlText.match(REFERENCE_PATTERN).filter(reference => !definedResources.includes(reference))).toEqual([]);
});
