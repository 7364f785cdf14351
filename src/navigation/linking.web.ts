import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import {SPORT_IDS} from '../models/sport';
import type {PhoneRoutes} from '../screens/phone/routes';

/** A screen's path goes in the query (`?/statistics`), so any static host serves it, in any folder. */
export const linking: LinkingOptions<PhoneRoutes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          History: 'history',
          Statistics: 'statistics',
          Settings: 'settings',
        },
      },
      Detail: 'history/:id',
      Picker: 'new',
      Setup: `new/:sport(${SPORT_IDS.join('|')})`,
      Match: 'match',
    },
  },
  getPathFromState: (state, config) =>
    `${location.pathname}?${getPathFromState(state, config)}`,
  getStateFromPath(address, config) {
    const path = /\?(\/[\w/-]*)/.exec(address)?.[1];
    return path === undefined ? undefined : getStateFromPath(path, config);
  },
};
