import {View} from 'react-native';
import {PillButton, type Action} from '../../../components/PillButton';

export const ButtonPair = ({actions}: {actions: [Action, Action]}) => (
  <View className="flex-row flex-wrap gap-2">
    {actions.map(action => (
      <PillButton key={action.label} {...action} className="min-w-[45%] grow" />
    ))}
  </View>
);
