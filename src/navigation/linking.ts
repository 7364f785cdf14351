import type {LinkingOptions} from '@react-navigation/native';
import type {PhoneRoutes} from '../screens/phone/routes';

/** Only the web build has addresses. */
export const linking: LinkingOptions<PhoneRoutes> | undefined = undefined;
