import {
  abbreviatePath,
  getInitialDirectory,
  listBreadcrumbs,
  parseTypedPath,
} from './directoryPaths';

const HOME = '/home/dev';

test.each([
  ['/', ['/']],
  [HOME, ['/', HOME]],
  [`${HOME}/code/api`, ['/', HOME, `${HOME}/code`, `${HOME}/code/api`]],
  ['/home/devon', ['/', '/home', '/home/devon']],
])('the breadcrumbs of %s lead to %j', (path, expectedPaths) => {
  expect(listBreadcrumbs(path, HOME).map(breadcrumb => breadcrumb.path)).toEqual(expectedPaths);
});

test.each([
  [[`${HOME}/code/api`, '/srv/app'], `${HOME}/code`],
  [['/srv/app'], HOME],
  [[HOME], HOME],
  [[], HOME],
])('with the recent directories %j, browsing starts at %s', (recentDirectories, expectedPath) => {
  expect(getInitialDirectory(recentDirectories, HOME)).toBe(expectedPath);
});

test.each([
  ['~', HOME],
  ['~/code', `${HOME}/code`],
  ['/srv', '/srv'],
  ['~backup', undefined],
  ['api', undefined],
])('the typed text %s names the path %s', (text, expectedPath) => {
  expect(parseTypedPath(text, HOME)).toBe(expectedPath);
});

test('only a whole home directory is abbreviated', () => {
  expect(abbreviatePath(`${HOME}/code`, HOME)).toBe('~/code');
  expect(abbreviatePath('/home/devon/code', HOME)).toBe('/home/devon/code');
});
