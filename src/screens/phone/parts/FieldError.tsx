import {View} from 'react-native';
import {Label} from '../../../components/Label';

/** Its line is reserved, so nothing jumps when an error appears. */
export const FieldError = ({message}: {message?: string}) => (
  <View className="min-h-4 shrink">
    {message !== undefined && (
      <Label
        role="alert"
        aria-live="assertive"
        size="small"
        weight="medium"
        tone="dangerText">
        {message}
      </Label>
    )}
  </View>
);
