import type {Page as ListPage} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {OthersMessage} from '../../features/chat';
import {Page} from '../../platform/html/Page';
import {Section} from './Section';

interface Props {
    path: string;
    messages: ListPage<OthersMessage>;
    confirmation: string | undefined;
}

function MessageRow({id, sender, body, removed, senderBlocked}: OthersMessage): ReactElement {
    return (
        <form method="post" className="row">
            <input type="hidden" name="messageId" value={id} />
            <div>
                <bdi className="sender">{sender}</bdi>
                <p className="bubble" dir="auto">
                    {removed ? <em>This message was removed.</em> : body}
                </p>
            </div>
            <div className="quick">
                {!removed && (
                    <button name="deed" value="report">
                        Report
                    </button>
                )}
                <button name="deed" value={senderBlocked ? 'unblock' : 'block'}>
                    {`${senderBlocked ? 'Unblock' : 'Block'} the sender`}
                </button>
            </div>
        </form>
    );
}

export function SafetyPage({path, messages: {items, nextCursor}, confirmation}: Props): ReactElement {
    return (
        <Page title="Report or block" styles={['guest.css']}>
            <a className="action" href={`${path}/#chat`}>
                ‹ Back to the plan
            </a>
            {confirmation && (
                <p role="status" className="notice good">
                    {confirmation}
                </p>
            )}
            <Section id="others" title="What others wrote">
                {items.map(message => (
                    <MessageRow key={message.id} {...message} />
                ))}
                {items.length === 0 && <p className="muted">No messages from others here.</p>}
                {nextCursor && (
                    <a className="action" href={`?cursor=${encodeURIComponent(nextCursor)}`}>
                        Earlier messages
                    </a>
                )}
            </Section>
        </Page>
    );
}
