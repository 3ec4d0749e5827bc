import type {ReactElement} from 'react';
import type {WordingCheck} from '../../features/moderation';
import {textOf, versionOf} from '../parsers/values';
import type {RequestContext} from '../requestContext';

/** A hidden field that records which version of the text the moderator saw. */
export function ShownWording({wording}: {wording?: string}): ReactElement {
    return <input type="hidden" name="version" value={versionOf({wording})} />;
}

export function wordingShownIn(form: RequestContext['form']): WordingCheck {
    return wording => versionOf({wording}) === textOf(form, 'version');
}
