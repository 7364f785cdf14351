import {App} from '../../App';
import {createPhoneServices} from './phoneServices';

const services = createPhoneServices();

export const PhoneRoot = () => <App services={services} />;
