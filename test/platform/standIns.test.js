import {createFixedWorkout} from '../../dev/standIns/fixedWorkout';
import {createMemoryLink} from '../support/memoryLink';
import {createMemoryStore} from '../support/memoryStore';
import {linkContract} from './contracts/link';
import {storeContract} from './contracts/store';
import {workoutContract} from './contracts/workout';

jest.useFakeTimers();

describe('the fixed workout', () => {
  workoutContract(answer => {
    let access = 'undecided';
    let workout;
    const prompt = jest.fn(async () => {
      access = answer;
    });
    return {
      launch: () =>
        (workout = createFixedWorkout({access: () => access, prompt})),
      promptCount: () => prompt.mock.calls.length,
      startAnotherApp() {
        access = 'unavailable';
        workout.fail();
      },
    };
  });
});

describe('the memory link', () => {
  linkContract(() => {
    const pair = createMemoryLink();
    return {
      link: pair.phone,
      disable: () => pair.setConnected(false),
      peer: {
        send: text => pair.deliver({to: 'phone', text}),
        received: () => pair.queue.map(message => message.text),
        setInReach: pair.setConnected,
      },
    };
  });
});

describe('the memory store', () => {
  storeContract(() => {
    const store = createMemoryStore();
    return {store, fillDisk: () => (store.failWrites = true)};
  });
});
