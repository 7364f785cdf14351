import '../../global.css';
import '../../i18n.config';
import {pageRoot} from '../../platform/web/mount';
import {Studio} from './Studio';

pageRoot().render(<Studio />);
