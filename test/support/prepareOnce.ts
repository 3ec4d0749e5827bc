import {BUNDLE_FOLDER} from '../../dev/folders';
import {buildPhoneBundle} from '../../dev/preview/bundler';
import {dropForChildren, keepTemplate} from '../../server/test/database';
import {checkPrerequisites} from '../checkPrerequisites';

export default async function prepareOnce() {
    await checkPrerequisites();
    await buildPhoneBundle(BUNDLE_FOLDER);
    const dropTemplate = await keepTemplate();
    const finishDropping = dropForChildren();
    return () => finishDropping().then(dropTemplate);
}
