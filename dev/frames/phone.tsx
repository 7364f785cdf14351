import {App} from '../../App';
import {mountApp} from '../../platform/web/mount';
import {STORES} from '../conditions';
import {setUpDevice} from './setUpDevice';

mountApp(STORES.phone, <App services={setUpDevice(STORES.phone)} />);
