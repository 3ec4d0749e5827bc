import '../checkPrerequisites';
import {BUNDLE_FOLDER} from '../../dev/folders';
import {buildPhoneBundle} from '../../dev/preview/bundler';

export default () => buildPhoneBundle(BUNDLE_FOLDER);
