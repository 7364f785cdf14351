import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {Sport} from '../../models/sport';

export type PhoneTabs = {
  History: undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type PhoneRoutes = {
  Tabs: NavigatorScreenParams<PhoneTabs> | undefined;
  Detail: {id: string};
  Picker: undefined;
  Setup: {sport: Sport};
  Match: undefined;
};

export type PhoneScreenProps<Name extends keyof PhoneRoutes> =
  NativeStackScreenProps<PhoneRoutes, Name>;

export const usePhoneNavigation = () =>
  useNavigation<NativeStackNavigationProp<PhoneRoutes>>();
