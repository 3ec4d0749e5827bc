import type {ReactElement} from 'react';
import {Page} from '../../platform/html/Page';

interface Props {
    path: string;
    /** Whose personal link was opened. */
    linkName: string;
    browserName: string;
}

export function SwitchGuestPage({path, linkName, browserName}: Props): ReactElement {
    return (
        <Page title={`This is ${linkName}’s personal link`}>
            <p>{`This browser has joined as ${browserName}. If you switch, you’ll need ${browserName}’s personal link to switch back.`}</p>
            <p>
                <a className="button wide" href={path}>{`Stay as ${browserName}`}</a>
            </p>
            <form method="post">
                <button className="quiet wide">{`Switch to ${linkName}`}</button>
            </form>
        </Page>
    );
}
