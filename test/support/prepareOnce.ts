import '../checkPrerequisites';
import {BUNDLE_FOLDER} from '../../dev/folders';
import {buildPhoneBundle} from '../../dev/preview/bundler';
import {keepTemplate} from '../../server/test/database';

export default async function prepareOnce() {
    await buildPhoneBundle(BUNDLE_FOLDER);
    return keepTemplate();
}
