import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import type {HealthAccess} from './standIns/fixedWorkout';

export const WATCH_MODELS = {
  small: {label: '192 round', size: 192, isRound: true},
  large: {label: '227 round', size: 227, isRound: true},
  square: {label: 'Square', size: 200, isRound: false},
};

export const STORES = {watch: 'tapside-watch', phone: 'tapside-phone'};
export type DeviceName = keyof typeof STORES;

export interface Conditions {
  watchModel: keyof typeof WATCH_MODELS;
  largeText: boolean;
  health: HealthAccess;
  failWrites: boolean;
  linked: boolean;
}

/** The world around the two devices. The page's controls set it, and the stand-ins in the frames obey. */
export const conditions = createStore(
  persist<Conditions>(
    () => ({
      watchModel: 'large',
      largeText: false,
      health: 'undecided',
      failWrites: false,
      linked: true,
    }),
    {name: 'tapside-conditions'},
  ),
);

window.addEventListener('storage', () => conditions.persist.rehydrate());
