import {createContext} from 'react';
import {useStore} from 'zustand';
import type {HistoryState} from '../store/history';
import {isInPlay, type LiveMatchState} from '../store/live/liveMatch';
import type {Tapside} from '../store/openTapside';
import type {SettingsState} from '../store/settings';
import {useProvided} from './useProvided';

export const CurrentTapside = createContext<Tapside | null>(null);

export const useTapside = () => useProvided(CurrentTapside);

export const useLiveMatch = <Slice>(select: (state: LiveMatchState) => Slice) =>
  useStore(useTapside().live, select);

export const useMatchInPlay = () =>
  useLiveMatch(state => (isInPlay(state) ? state.current : null));

/** The match whose summary is due. */
export const useEndedMatch = () =>
  useLiveMatch(state => (isInPlay(state) ? undefined : state.current?.record));

export const useHistory = <Slice>(select: (state: HistoryState) => Slice) =>
  useStore(useTapside().history, select);

export const useSettings = <Slice>(select: (state: SettingsState) => Slice) =>
  useStore(useTapside().settings, select);

export const useSyncStatus = () =>
  useStore(useTapside().sync, state => state.status);

export const useReadFault = () =>
  useStore(useTapside().notices, state => state.unreadable);

export const useIsUnsaved = () =>
  useStore(useTapside().notices, state => state.unsaved);
