import type {ReactElement} from 'react';
import type {WordingCheck} from '../../features/moderation';
import {textOf, versionOf} from '../parsers/values';
import type {RequestContext} from '../requestContext';

/** Has a form say which wording its moderator had before them. */
export function ShownWording({wording}: {wording?: string}): ReactElement {
    return <input type="hidden" name="version" value={versionOf({wording})} />;
}

export function wordingShownIn(form: RequestContext['form']): WordingCheck {
    return wording => versionOf({wording}) === textOf(form, 'version');
}
