import {WatchApp} from '../../WatchApp';
import {createWatchServices} from './watchServices';

const services = createWatchServices();

export const WatchRoot = () => <WatchApp services={services} />;
