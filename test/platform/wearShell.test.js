import {setImmediate as settle} from 'node:timers/promises';
import {createWatchPermissions} from '../../platform/native/watchPermissions';
import {createWearShell} from '../../platform/native/wearShell';
import {createMemoryStore} from '../support/memoryStore';
import {device, resetDevice} from './fakes/reactNative';
import {createFakeShellModule} from './fakes/watchShell';

jest.mock('react-native', () => require('./fakes/reactNative'));

const GLANCE = {
  title: 'Tennis',
  me: '40',
  opp: 'Ad',
  sets: '6–4 3–2',
  server: 'opp',
};

let system;
const launch = () =>
  createWearShell(system, createWatchPermissions(createMemoryStore()));

beforeEach(() => {
  resetDevice();
  system = createFakeShellModule();
});

test('a glance goes to the dimmed screen and the Ongoing Activity', () => {
  launch().showGlance(GLANCE);

  expect(system.setDimmedScore).toHaveBeenCalledWith(
    '40',
    'Ad',
    '6–4 3–2',
    false,
  );
  expect(system.setOngoingActivity).toHaveBeenCalledWith(
    'Tennis',
    '40–Ad · 6–4 3–2',
  );
});

test('a glance without sets shows the points alone', () => {
  launch().showGlance({...GLANCE, sets: ''});

  expect(system.setOngoingActivity).toHaveBeenCalledWith('Tennis', '40–Ad');
});

test('no glance clears even what a killed app left showing', () => {
  launch().showGlance(null);

  expect(system.clearMatch).toHaveBeenCalled();
  expect(system.setOngoingActivity).not.toHaveBeenCalled();
});

test('the notification prompt does not open over a match', async () => {
  launch().showGlance(GLANCE);
  await settle();

  expect(device.prompts).toEqual([]);
});

test('an unanswered notification prompt holds nothing up', async () => {
  device.answer = () => new Promise(() => {});
  const shell = launch();
  await settle();
  shell.showGlance(GLANCE);

  expect(device.prompts).toHaveLength(1);
  expect(system.setDimmedScore).toHaveBeenCalled();
});

test('the crown reports downward dp until its listener leaves', () => {
  const listener = jest.fn();
  const stop = launch().onCrown(listener);
  system.onCrown.emit(-96);
  stop();
  system.onCrown.emit(-96);

  expect(system.listen).toHaveBeenCalled();
  expect(listener.mock.calls).toEqual([[48]]);
});

test.each([true, false])('isRound follows the screen: %s', round => {
  system.isScreenRound.mockReturnValue(round);

  expect(launch().isRound).toBe(round);
});

test('exit closes the app', () => {
  launch().exit();

  expect(system.exit).toHaveBeenCalled();
});
