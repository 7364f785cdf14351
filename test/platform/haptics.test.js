import {triggerPattern} from 'react-native-haptic-feedback';
import {haptics} from '../../platform/haptics';

jest.mock('react-native-haptic-feedback', () => ({triggerPattern: jest.fn()}));

const WEAKEST_FIRST = [
  'myPoint',
  'theirPoint',
  'gamePoint',
  'setPoint',
  'matchPoint',
  'matchOver',
];
const CUES = ['undo', ...WEAKEST_FIRST];

function eventsOf(cue) {
  haptics.play(cue);
  return triggerPattern.mock.lastCall[0];
}

const pulsesOf = cue =>
  eventsOf(cue)
    .filter(event => event.intensity > 0)
    .map(event => event.duration);

test('every cue has its own rhythm', () => {
  expect(new Set(CUES.map(cue => pulsesOf(cue).join())).size).toBe(CUES.length);
});

test('cues grow stronger from a point to the end of the match', () => {
  const energies = WEAKEST_FIRST.map(cue =>
    eventsOf(cue).reduce(
      (sum, event) => sum + event.duration * event.intensity,
      0,
    ),
  );

  expect(energies).toEqual([...new Set(energies)].sort((a, b) => a - b));
});

test.each(CUES)(
  'the rests of %s, which a browser plays, match its pulses',
  cue => {
    const events = eventsOf(cue);
    const rests = events
      .slice(1)
      .map(
        (next, index) =>
          next.time - events[index].time - events[index].duration,
      );

    expect(rests).toEqual(pulsesOf(cue));
  },
);
