import {execSync} from 'node:child_process';
import {rmSync} from 'node:fs';
import {join} from 'node:path';
import {createFakeHealthServices} from '../platform/fakes/exercise';
import {createFakeShellModule} from '../platform/fakes/watchShell';
import {createFakeWearable} from '../platform/fakes/wearable';
import {filesIn, flavourFiles, FLAVOURS, read, ROOT} from './projectFiles';

const OUTPUT = 'build/codegen';
const MODULES = [
  {
    name: 'Exercise',
    flavours: ['wear'],
    fake: createFakeHealthServices().launch(),
  },
  {name: 'WatchShell', flavours: ['wear'], fake: createFakeShellModule()},
  {
    name: 'WearLink',
    flavours: ['phone', 'wear'],
    fake: createFakeWearable().module,
  },
];

const matches = (text, pattern) => [...text.matchAll(pattern)];
const kotlinType = type =>
  ({boolean: 'Boolean', double: 'Double', void: 'Unit'})[type] ?? type;

/** Both of these give signatures in one form: "send(String,String,Promise): Unit". */
const abstractMethods = java =>
  matches(java, /public abstract (\w+) (\w+)\((.*)\);/g).map(
    ([, result, name, parameters]) =>
      `${name}(${matches(parameters, /(\w+) \w+/g).map(([, type]) => kotlinType(type))}): ${kotlinType(result)}`,
  );
const overriddenMethods = kotlin =>
  matches(
    kotlin,
    /override fun (?!invalidate)(\w+)\(([^)]*)\)(?:: (\w+))?/g,
  ).map(
    ([, name, parameters, result = 'Unit']) =>
      `${name}(${matches(parameters, /: (\w+)/g).map(([, type]) => type)}): ${result}`,
  );

beforeAll(() => {
  execSync(`npx react-native codegen --platform all --outputPath ${OUTPUT}`, {
    cwd: ROOT,
    stdio: 'pipe',
  });
}, 120_000);

afterAll(() => rmSync(join(ROOT, OUTPUT), {recursive: true, force: true}));

test('this file covers every spec', () => {
  expect(filesIn('platform/specs', /\.ts$/).sort()).toEqual(
    MODULES.map(({name}) => `platform/specs/Native${name}Android.ts`),
  );
});

test('iOS is asked to implement none of them', () => {
  const [header] = filesIn(OUTPUT, /ios\/.*\/TapsideSpecs\.h$/);

  expect(read(header)).not.toContain('@protocol');
});

describe.each(MODULES)('$name', ({name, flavours, fake}) => {
  const spec = `Native${name}AndroidSpec`;
  const kotlin = read(
    filesIn('android/app/src', new RegExp(`/${name}Module.kt$`))[0],
  );
  const java = () => read(filesIn(OUTPUT, new RegExp(`/${spec}.java$`))[0]);

  test('the Kotlin class overrides exactly the generated methods', () => {
    expect(kotlin).toMatch(new RegExp(`:\\s+${spec}\\(context\\)`));
    expect(abstractMethods(java())).not.toHaveLength(0);
    expect(overriddenMethods(kotlin).sort()).toEqual(
      abstractMethods(java()).sort(),
    );
  });

  test('the Kotlin class emits exactly the generated events', () => {
    const emitters = source => new Set(source.match(/\bemitOn\w+/g));

    expect(emitters(kotlin)).toEqual(emitters(java()));
  });

  test(`it is registered on ${flavours.join(' and ')}`, () => {
    const registers = flavour =>
      read(flavourFiles(flavour, /DeviceModules/)[0]).includes(
        `${spec}.NAME to ::${name}Module`,
      );

    expect(FLAVOURS.filter(registers)).toEqual(flavours);
  });

  test('its fake has the same methods and events', () => {
    const members = matches(
      java(),
      /abstract \w+ (\w+)\(|\.invoke\("(\w+)"/g,
    ).map(([, method, event]) => method ?? event);

    expect(Object.keys(fake).sort()).toEqual(members.sort());
  });
});
