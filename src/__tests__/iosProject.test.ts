import { fontFamilies } from '@/theme';

const { readFileSync } = require('node:fs');

function findNames(filePath: string, pattern: RegExp): string[] {
  const text: string = readFileSync(filePath, 'utf8');
  return Array.from(text.matchAll(pattern), match => match[1]);
}

it('claims universal links with a build setting that the project defines', () => {
  const [settingName] = findNames('ios/Farewing/Farewing.entitlements', /applinks:\$\((\w+)\)/g);

  expect(findNames('ios/Project.xcconfig', /^(\w+) =/gm)).toContain(settingName);
});

it.each([
  ['ios/Farewing/Info.plist', /<string>([\w-]+)\.otf</g],
  ['ios/Farewing.xcodeproj/project.pbxproj', /path = "..\/assets\/fonts\/([\w-]+)\.otf"/g],
])("lists the theme's fonts in %s", (filePath, pattern) => {
  expect(findNames(filePath, pattern).sort()).toEqual(Object.values(fontFamilies).sort());
});
