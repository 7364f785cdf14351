import {useStore} from 'zustand';
import {choiceField, toggleField} from '../../src/components/form/fields';
import {PillButton} from '../../src/components/PillButton';
import {Card} from '../../src/screens/phone/parts/Card';
import {PhoneFields} from '../../src/screens/phone/parts/PhoneFields';
import {conditions, WATCH_MODELS} from '../conditions';
import {forceClose, loadSampleSeason} from './useDevices';

const MODELS = (['small', 'large', 'square'] as const).map(
  model => [model, WATCH_MODELS[model].label] as const,
);

export function Controls() {
  const now = useStore(conditions);
  const set = conditions.setState;
  return (
    <Card>
      <PillButton
        label="Load sample season"
        icon="add"
        onPress={loadSampleSeason}
      />
      <PhoneFields
        fields={[
          choiceField('Watch', now.watchModel, MODELS, watchModel =>
            set({watchModel}),
          ),
          choiceField(
            'Health permission',
            now.health,
            [
              ['undecided', 'Ask'],
              ['granted', 'Given'],
              ['denied', 'Denied'],
              ['unavailable', 'N/A'],
            ],
            health => set({health}),
          ),
          toggleField('Devices connected', now.linked, linked => set({linked})),
          toggleField('130% text', now.largeText, largeText =>
            set({largeText}),
          ),
          toggleField('Failing writes', now.failWrites, failWrites =>
            set({failWrites}),
          ),
        ]}
      />
      <PillButton
        label="Force-close watch"
        variant="soft"
        onPress={() => forceClose('watch')}
      />
      <PillButton
        label="Force-close phone"
        variant="soft"
        onPress={() => forceClose('phone')}
      />
    </Card>
  );
}
