import app from '../../app.json';
import {PALETTES} from '../../src/constants/tokens';
import {
  exists,
  filesIn,
  flavourFiles,
  FLAVOURS,
  read,
  xmlElements,
} from './projectFiles';

const SRC = 'android/app/src';
const manifest = sourceSet => `${SRC}/${sourceSet}/AndroidManifest.xml`;
const nameOf = element => element.getAttribute('android:name');
const captures = (paths, pattern) =>
  paths.flatMap(path =>
    [...read(path).matchAll(pattern)].map(([, ...groups]) => groups.join('/')),
  );

/** "string/app_name" and the like. */
function resourcesIn(path) {
  const [, type, name] = path.match(/res\/([a-z]+)[^/]*\/(\w+)\./);
  if (type !== 'values') return [`${type}/${name}`];
  return xmlElements(path).map(
    element =>
      `${element.tagName.replace('string-array', 'array')}/${element.getAttribute('name')}`,
  );
}

test.each(filesIn(SRC, /\.xml$/))('%s parses', path => {
  expect(xmlElements(path)).not.toHaveLength(0);
});

describe.each(FLAVOURS)('the %s flavour', flavour => {
  const kotlin = flavourFiles(flavour, /\.kt$/);
  const classes = kotlin.map(path =>
    path.match(/java\/(.*)\.kt/)[1].replaceAll('/', '.'),
  );

  test('has every class that its manifests name or its code imports', () => {
    const named = [
      ...captures(
        flavourFiles(flavour, /Manifest/),
        /android:name="(\.[\w.]+)"/g,
      ),
      ...captures(
        kotlin,
        /^import app\.tapside(?!\.specs|\.R$)([\w.]*\.[A-Z]\w+)$/gm,
      ),
    ];

    expect(named).toContain('.MainActivity');
    expect(classes).toEqual(
      expect.arrayContaining(named.map(name => `app.tapside${name}`)),
    );
  });

  test('has every resource that it names', () => {
    const declared = flavourFiles(flavour, /res\/.*\.\w+$/).flatMap(
      resourcesIn,
    );
    const named = [
      // Names that start with abc_ are AppCompat's.
      ...captures(flavourFiles(flavour, /\.xml$/), /@(\w+)\/(?!abc_)([\w.]+)/g),
      ...captures(kotlin, /\bR\.(\w+)\.(\w+)/g),
    ];

    expect(named).toContain('drawable/splash_icon');
    expect(named.filter(name => !declared.includes(name))).toEqual([]);
  });

  test('starts its own React root', () => {
    const root = {phone: app.name, wear: app.watchName}[flavour];

    expect(captures(kotlin, /getMainComponentName\(\) = "(\w+)"/g)).toEqual([
      root,
    ]);
  });

  test('looks for the capability that the other flavour declares', () => {
    const other = FLAVOURS.find(name => name !== flavour);
    const text = (owner, tag) =>
      xmlElements(`${SRC}/${owner}/res/values/wear.xml`, tag)[0].textContent;

    expect(text(flavour, 'string')).toBe(text(other, 'item'));
    expect(text(flavour, 'string')).not.toBe(text(flavour, 'item'));
  });

  test('sends on the path that wakes the inbox', () => {
    const [filter] = xmlElements(manifest('main'), 'data');

    expect(captures(kotlin, /MESSAGE_PATH = "(.*)"/g)).toEqual([
      filter.getAttribute('android:path'),
    ]);
  });
});

test('a debug build adds the network permission, and a release removes it', () => {
  const mentions = filesIn(SRC, /Manifest/).flatMap(path =>
    xmlElements(path, 'uses-permission')
      .filter(element => nameOf(element) === 'android.permission.INTERNET')
      .map(element => [path, element.getAttribute('tools:node') ?? 'add']),
  );

  expect(Object.fromEntries(mentions)).toEqual({
    [manifest('debug')]: 'add',
    [manifest('release')]: 'remove',
  });
});

test('no record is backed up or moved to a new device', () => {
  const [application] = xmlElements(manifest('main'), 'application');
  const excludingDatabases = xmlElements(
    `${SRC}/main/res/xml/data_extraction_rules.xml`,
    'exclude',
  )
    .filter(rule => rule.getAttribute('domain') === 'database')
    .map(rule => rule.parentNode.tagName);

  expect(application.getAttribute('android:allowBackup')).toBe('false');
  expect(application.getAttribute('android:dataExtractionRules')).toBe(
    '@xml/data_extraction_rules',
  );
  expect(excludingDatabases).toEqual(['cloud-backup', 'device-transfer']);
});

test('the phone stays upright', () => {
  const [activity] = xmlElements(manifest('phone'), 'activity');

  expect(activity.getAttribute('android:screenOrientation')).toBe('portrait');
});

test('the watch declares every permission that it prompts for', () => {
  const prompted = captures(
    ['platform/native/watchPermissions.ts'],
    /'(android\.permission\.[\w.]+)'/g,
  );

  expect(prompted).not.toHaveLength(0);
  expect(xmlElements(manifest('wear'), 'uses-permission').map(nameOf)).toEqual(
    expect.arrayContaining(prompted),
  );
});

test('the files that Gradle and Kotlin take from the project exist', () => {
  const paths = [
    ...captures(['android/app/build.gradle'], /"\.\.\/\.\.\/(.+?)"/g),
    ...captures(filesIn(SRC, /\.kt$/), /"(fonts\/.+?)"/g).map(
      font => `src/assets/${font}`,
    ),
  ];

  expect(paths).toContain('src/assets/fonts');
  expect(paths.filter(path => !exists(path))).toEqual([]);
});

test.each([
  ['main/res/values', 'dark'],
  ['phone/res/values', 'light'],
  ['phone/res/values-night', 'dark'],
  ['wear/res/values', 'watch'],
])('the colours in %s are those of the %s palette', (folder, palette) => {
  const colors = xmlElements(`${SRC}/${folder}/colors.xml`, 'color').map(
    color => [color.getAttribute('name'), color.textContent],
  );

  expect(PALETTES[palette]).toMatchObject(Object.fromEntries(colors));
});
