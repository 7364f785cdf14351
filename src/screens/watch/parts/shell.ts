import {createContext} from 'react';
import {useProvided} from '../../../hooks/useProvided';
import type {WatchShell} from '../../../services/watchShell';

export const CurrentShell = createContext<WatchShell | null>(null);

export const useShell = () => useProvided(CurrentShell);
