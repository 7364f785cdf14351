import {createContext} from 'react';
import {useProvided} from '../../../hooks/useProvided';
import type {PhoneServices} from '../../../services';

export const CurrentPhone = createContext<Pick<
  PhoneServices,
  'shareText' | 'keepAwake'
> | null>(null);

export const usePhone = () => useProvided(CurrentPhone);
