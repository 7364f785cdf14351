import {Modal, View} from 'react-native';
import {create} from 'zustand';
import {Icon} from '../../src/components/Icon';
import {Label} from '../../src/components/Label';
import {PaletteScope} from '../../src/components/PaletteScope';
import {PillButton} from '../../src/components/PillButton';
import {TouchShield} from '../../src/components/TouchShield';
import {PALETTES} from '../../src/constants/tokens';
import {conditions} from '../conditions';
import type {HealthAccess} from './fixedWorkout';

const usePrompt = create<{answered: (() => void) | null}>(() => ({
  answered: null,
}));

export const promptForHealth = () =>
  new Promise<void>(answered => usePrompt.setState({answered}));

/** Stands in for the system's permission dialog. */
export function HealthPrompt() {
  const {answered} = usePrompt();
  if (!answered) return null;

  const answer = (health: HealthAccess) => () => {
    conditions.setState({health});
    usePrompt.setState({answered: null});
    answered();
  };

  return (
    <Modal aria-label="Health permission">
      <PaletteScope
        palette={PALETTES.watch}
        className="flex-1 items-center justify-center gap-2 bg-page px-5 pb-3">
        <Icon name="heart" tone="danger" />
        <Label size={13} weight="medium" className="text-center">
          Allow Tapside to record heart rate and calories?
        </Label>
        <View className="flex-row gap-1">
          <PillButton label="Deny" variant="soft" onPress={answer('denied')} />
          <PillButton label="Allow" onPress={answer('granted')} />
        </View>
        <TouchShield />
      </PaletteScope>
    </Modal>
  );
}
