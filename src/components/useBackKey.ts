import {useEffect, useEffectEvent} from 'react';
import {onBackKey} from './backKey';

export function useBackKey(onBack: () => void) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => onBackKey(() => goBack()), []);
}
