import {App} from './App';
import {createBrowserServices} from './platform/web/browserServices';
import {mountApp} from './platform/web/mount';

const STORE = 'tapside';

mountApp(STORE, <App services={createBrowserServices(STORE)} />);

navigator.serviceWorker.register('service-worker.js');
navigator.storage.persist();
