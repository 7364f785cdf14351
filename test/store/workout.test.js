import {createFixedWorkout} from '../../dev/standIns/fixedWorkout';
import {fakeTheClock, launch, settle} from '../support/device';
import {mine} from '../support/rallies';

fakeTheClock();

const never = () => new Promise(() => {});

async function startWithWorkout(access = 'granted', overrides = {}) {
  const workout = Object.assign(
    createFixedWorkout({
      access: () => access,
      prompt: async () => void (access = 'granted'),
    }),
    overrides,
  );
  jest.spyOn(workout, 'start');
  const device = await launch({workout});
  jest.spyOn(workout, 'stop');
  await device.start('squash', {workoutOn: true, rules: {bestOf: 1}});
  await settle();
  return {device, workout};
}

test('the prompt comes before the first workout, which then reports the heart rate', async () => {
  const {device} = await startWithWorkout('undecided');
  expect([device.match.workoutStatus, device.live.heartRate]).toEqual([
    'running',
    142,
  ]);
});

test.each([
  ['winning', device => device.play(mine(10))],
  ['saving', device => device.live.saveUnfinished()],
  ['discarding', device => device.live.discard()],
])('%s stops the workout exactly once', async (_ending, end) => {
  const {device, workout} = await startWithWorkout();
  device.play('m');
  end(device);
  device.live.dismiss();
  await settle();
  expect([
    workout.start.mock.calls.length,
    workout.stop.mock.calls.length,
    device.live.heartRate,
  ]).toEqual([1, 1, null]);
});

test.each([
  ['is denied', 'denied', {}, () => {}],
  ['is unavailable', 'unavailable', {}, () => {}],
  ['fails midway', 'granted', {}, workout => workout.fail()],
  [
    'fails to stop',
    'granted',
    {stop: () => Promise.reject(new Error('Gone'))},
    () => {},
  ],
  [
    'measures nothing',
    'granted',
    {
      stop: async () => ({
        avgHr: null,
        maxHr: null,
        activeKcal: null,
        totalKcal: null,
      }),
    },
    () => {},
  ],
])(
  'a workout that %s is not recorded, and scoring goes on',
  async (_fault, access, overrides, disturb) => {
    const {device, workout} = await startWithWorkout(access, overrides);
    device.play(mine(5));
    disturb(workout);
    device.play(mine(6));
    await settle();
    expect(device.match).toMatchObject({
      winner: 'me',
      workoutStatus: 'notRecorded',
      workoutId: null,
    });
    expect(workout.start).toHaveBeenCalledTimes(1);
  },
);

test('scoring and saving never wait on the workout', async () => {
  const {device} = await startWithWorkout('granted', {start: never});
  device.play(mine(11));
  await settle();
  expect((await device.relaunch()).history.entries).toMatchObject([
    {match: {winner: 'me', workoutStatus: 'notRecorded'}},
  ]);
});

test('a resumed match joins its workout again', async () => {
  const {device, workout} = await startWithWorkout();
  await device.relaunch();
  await settle();
  expect(workout.start.mock.calls).toEqual(
    Array(2).fill([device.match.id, 'squash']),
  );
});

test('a workout that a kill left running after the match is stopped at launch', async () => {
  const {device, workout} = await startWithWorkout();
  workout.stop.mockImplementationOnce(never);
  device.play(mine(11));
  await settle();
  await device.relaunch();
  await expect(workout.stop()).rejects.toThrow('No workout is running');
});

test('a device without a workout service records none', async () => {
  const device = await launch();
  await device.start('squash', {workoutOn: true});
  expect(device.match.workoutStatus).toBe('off');
});

test.each(['after', 'before'])(
  'undoing the winning point %s the figures come leaves one match and one summary',
  async when => {
    const {device, workout} = await startWithWorkout();
    workout.stop
      .mockResolvedValueOnce({
        avgHr: 120,
        maxHr: 180,
        activeKcal: 100,
        totalKcal: null,
      })
      .mockResolvedValueOnce({
        avgHr: 160,
        maxHr: 170,
        activeKcal: 50,
        totalKcal: null,
      });
    jest.advanceTimersByTime(300_000);
    device.play(mine(11));
    if (when === 'after') await settle();
    device.live.undo();
    expect(device.history.entries).toEqual([]);

    jest.advanceTimersByTime(100_000);
    device.play('om');
    await settle();
    const relaunched = await device.relaunch();
    expect(relaunched.history.entries).toHaveLength(1);
    expect(await relaunched.history.read(device.match.id)).toMatchObject({
      match: {winner: 'me', durationSec: 400, workoutStatus: 'recorded'},
      workout: {avgHr: 130, maxHr: 180, activeKcal: 150},
    });
  },
);
