import {mountApp} from '../../platform/web/mount';
import {WatchApp} from '../../WatchApp';
import {conditions, STORES} from '../conditions';
import {createFixedWorkout} from '../standIns/fixedWorkout';
import {createFrameShell} from '../standIns/frameShell';
import {HealthPrompt, promptForHealth} from '../standIns/HealthPrompt';
import {setUpDevice} from './setUpDevice';

const workout = createFixedWorkout({
  access: () => conditions.getState().health,
  prompt: promptForHealth,
});
conditions.subscribe(({health}) => health !== 'granted' && workout.fail());

mountApp(
  STORES.watch,
  <>
    <WatchApp
      services={{
        ...setUpDevice(STORES.watch),
        workout,
        shell: createFrameShell(),
      }}
    />
    <HealthPrompt />
  </>,
);
