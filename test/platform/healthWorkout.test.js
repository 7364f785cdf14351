import {createHealthWorkout} from '../../platform/native/healthWorkout';
import {createWatchPermissions} from '../../platform/native/watchPermissions';
import {createMemoryStore} from '../support/memoryStore';
import {askAndStart, listenTo, workoutContract} from './contracts/workout';
import {createFakeHealthServices} from './fakes/exercise';
import {device, resetDevice} from './fakes/reactNative';

jest.mock('react-native', () => require('./fakes/reactNative'));

let health;
let notes;

const launch = overrides =>
  createHealthWorkout(
    {...health.launch(), ...overrides},
    createWatchPermissions(notes),
    notes,
  );

async function launchRecording(sport) {
  const workout = launch();
  await askAndStart(workout, sport);
  return workout;
}

beforeEach(() => {
  jest.useRealTimers();
  resetDevice();
  health = createFakeHealthServices();
  notes = createMemoryStore();
});

workoutContract(answer => {
  device.answer = () => answer;
  return {
    launch,
    promptCount: () => device.prompts.length,
    measure: health.report,
    startAnotherApp: () => health.handTo('anotherApp'),
  };
});

describe('starting', () => {
  test.each([
    ['padel', 'TENNIS'],
    ['tabletennis', 'TABLE_TENNIS'],
    ['beachvolley', 'VOLLEYBALL'],
  ])('records %s as %s, under the foreground service', async (sport, type) => {
    await launchRecording(sport);

    expect(health.begun).toEqual([{type, heartRate: true, calories: true}]);
    expect(health.serviceRunning).toBe(true);
  });

  test('records a general workout on a watch that lacks the sport', async () => {
    health.supportedTypes = ['RUNNING', 'WORKOUT'];
    await launchRecording('squash');

    expect(health.begun).toMatchObject([{type: 'WORKOUT'}]);
  });

  test('measures only what the user allowed', async () => {
    device.answer = name =>
      name.endsWith('BODY_SENSORS') ? 'denied' : 'granted';
    await launchRecording();

    expect(health.begun).toMatchObject([{heartRate: false, calories: true}]);
  });

  test.each([
    ['after a denial', () => (device.answer = () => 'denied')],
    ['without Health Services', () => (health.installed = false)],
    ['without a type that fits', () => (health.supportedTypes = ['RUNNING'])],
    ["over another app's workout", () => health.handTo('anotherApp')],
  ])('begins no exercise and no service %s', async (_, arrange) => {
    arrange();

    await expect(launchRecording()).rejects.toThrow();
    expect(health).toMatchObject({begun: [], serviceRunning: false});
  });

  test('ends the exercise when Android refuses the service', async () => {
    const workout = launch({
      keepAlive: () => Promise.reject(new Error('In the background')),
    });

    await expect(askAndStart(workout)).rejects.toThrow('In the background');
    expect(health.owner).toBe('nobody');
  });
});

describe('figures', () => {
  test('take in the final update, and never call total calories active', async () => {
    const workout = await launchRecording();
    health.report({avgHr: 137.6, maxHr: 171.2, totalKcal: 400});
    health.finalUpdate = {totalKcal: 412.5};

    expect(await workout.stop()).toEqual({
      avgHr: 138,
      maxHr: 171,
      activeKcal: null,
      totalKcal: 412.5,
    });
  });

  test('are the latest known when no final update comes', async () => {
    jest.useFakeTimers();
    const workout = await launchRecording();
    health.report({totalKcal: 400});
    health.finalUpdate = null;
    const figures = workout.stop();
    await jest.runAllTimersAsync();

    expect(await figures).toMatchObject({totalKcal: 400});
  });

  test('leave out the zeros of a watch that is off the wrist', async () => {
    const workout = await launchRecording();
    const heard = listenTo(workout);
    health.report({heartRate: 0, avgHr: 0, maxHr: 0});

    expect(heard.onHeartRate).not.toHaveBeenCalled();
    expect(await workout.stop()).toMatchObject({avgHr: null, maxHr: null});
  });
});

describe('after a kill', () => {
  let workout;
  let heard;

  beforeEach(async () => {
    await launchRecording();
    workout = launch();
    heard = listenTo(workout);
    health.report({maxHr: 190});
  });

  test('the same match joins its exercise and restarts the service', async () => {
    health.serviceRunning = false;
    await workout.start('match-1', 'tennis');

    expect(health.begun).toHaveLength(1);
    expect(health.serviceRunning).toBe(true);
  });

  test('another match replaces the exercise and inherits no figure', async () => {
    await workout.start('match-2', 'squash');

    expect(health.begun).toMatchObject([{type: 'TENNIS'}, {type: 'SQUASH'}]);
    expect(await workout.stop()).toMatchObject({maxHr: null});
    expect(heard.onFailure).not.toHaveBeenCalled();
  });

  test('an exercise that ended meanwhile does not fail the next', async () => {
    health.handTo('nobody');
    await workout.start('match-1', 'tennis');

    expect(health.begun).toHaveLength(2);
    expect(heard.onFailure).not.toHaveBeenCalled();
  });

  test('stop ends an exercise that no match has joined', async () => {
    expect(await workout.stop()).toMatchObject({maxHr: 190});
    expect(health).toMatchObject({owner: 'nobody', serviceRunning: false});
  });
});
