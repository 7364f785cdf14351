export function listenTo(workout) {
  const listener = {onHeartRate: jest.fn(), onFailure: jest.fn()};
  return {...listener, stop: workout.subscribe(listener)};
}

export async function askAndStart(workout, sport = 'tennis') {
  await workout.askPermission();
  await workout.start('match-1', sport);
}

/** What every WorkoutService does. `arrange(answer)` returns a watch whose user gives that answer to the prompt. */
export function workoutContract(arrange) {
  test.each(['granted', 'denied'])(
    'does not prompt again once access is %s',
    async answer => {
      const watch = arrange(answer);
      await watch.launch().askPermission();
      await watch.launch().askPermission();

      expect(watch.promptCount()).toBe(1);
    },
  );

  test('does not start before the user has been asked, and does not ask', async () => {
    const watch = arrange('granted');

    await expect(watch.launch().start('match-1', 'tennis')).rejects.toThrow();
    expect(watch.promptCount()).toBe(0);
  });

  test('does not start after a denial', async () => {
    await expect(askAndStart(arrange('denied').launch())).rejects.toThrow(
      'denied',
    );
  });

  test('does not start while another app records a workout', async () => {
    const watch = arrange('granted');
    const workout = watch.launch();
    watch.startAnotherApp();

    await expect(askAndStart(workout)).rejects.toThrow();
  });

  test('streams the heart rate, and gives its figures once', async () => {
    const watch = arrange('granted');
    const workout = watch.launch();
    const heard = listenTo(workout);
    await askAndStart(workout);
    watch.measure?.({heartRate: 142, avgHr: 138, maxHr: 171});

    expect(await workout.stop()).toMatchObject({avgHr: 138, maxHr: 171});
    await expect(workout.stop()).rejects.toThrow('No workout is running');
    expect(heard.onHeartRate.mock.calls).toEqual([[142]]);
    expect(heard.onFailure).not.toHaveBeenCalled();
  });

  test('tells its subscribers when another app takes over', async () => {
    const watch = arrange('granted');
    const workout = watch.launch();
    const [stayed, left] = [listenTo(workout), listenTo(workout)];
    await askAndStart(workout);
    left.stop();
    watch.startAnotherApp();

    expect(stayed.onFailure).toHaveBeenCalledTimes(1);
    expect(left.onFailure).not.toHaveBeenCalled();
    await expect(workout.stop()).rejects.toThrow('No workout is running');
  });

  test('carries on after a kill, with what was measured while the app was gone', async () => {
    const watch = arrange('granted');
    await askAndStart(watch.launch());
    const relaunched = watch.launch();
    watch.measure?.({avgHr: 138, maxHr: 171});
    await relaunched.start('match-1', 'tennis');

    expect(await relaunched.stop()).toMatchObject({avgHr: 138, maxHr: 171});
  });

  test('takes calls in order when none is awaited, as when a match is reopened at once', async () => {
    const workout = arrange('granted').launch();
    const heard = listenTo(workout);
    await workout.askPermission();
    await Promise.all([
      workout.start('match-1', 'tennis'),
      workout.stop(),
      workout.start('match-1', 'tennis'),
    ]);

    expect(await workout.stop()).toHaveProperty('avgHr');
    expect(heard.onFailure).not.toHaveBeenCalled();
  });
}
