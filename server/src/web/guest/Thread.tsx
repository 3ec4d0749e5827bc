import {randomUUID} from 'node:crypto';
import {formatMealClock, formatMealDate, localStartOf, QUICK_REPLIES, takesSuggestions} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {GuestViewMessage} from '../../features/chat';
import {AddPlaceForm} from './AddPlaceForm';
import type {PartProps} from './partProps';
import {PlaceSummary} from './PlaceSummary';
import {Section} from './Section';

function formatSentAt(sentAt: string, utcOffset: number, now: Date): string {
    const sent = {startsAt: sentAt, utcOffset};
    const isToday = localStartOf(sent).hasSame(localStartOf({startsAt: now.toISOString(), utcOffset}), 'day');
    return isToday ? formatMealClock(sent) : formatMealDate(sent);
}

function Entry({message, path, plan, now}: PartProps & {message: GuestViewMessage}): ReactElement {
    const {seq, mine, sender, line, body, place, removed, sentAt} = message;
    if (line) {
        return (
            <li id={`message-${seq}`} className="line">
                <bdi>{line}</bdi>
            </li>
        );
    }
    return (
        <li id={`message-${seq}`} className={mine ? 'mine' : undefined}>
            <span className="sender">
                <bdi>{mine ? 'You' : sender}</bdi> ·{' '}
                <time dateTime={sentAt}>{formatSentAt(sentAt, plan.utcOffset, now)}</time>
            </span>
            {place ? (
                <div className="card">
                    <PlaceSummary place={place} />
                    {takesSuggestions(plan) && <AddPlaceForm path={path} plan={plan} place={place} />}
                </div>
            ) : (
                <p className="bubble" dir="auto">
                    {removed ? <em>This message was removed.</em> : body}
                </p>
            )}
        </li>
    );
}

function Composer({path, plan, attempt}: PartProps): ReactElement {
    return (
        <>
            {plan.state === 'decided' && !plan.over && (
                <form id="quick" method="post" action={path} className="quick" data-sends="message">
                    <input type="hidden" name="clientId" value={randomUUID()} />
                    {QUICK_REPLIES.map(reply => (
                        <button key={reply} name="body" value={reply}>
                            {reply}
                        </button>
                    ))}
                </form>
            )}
            <form id="composer" method="post" action={path} className="composer" data-sends="message">
                <input type="hidden" name="clientId" value={randomUUID()} />
                <input
                    name="body"
                    aria-label="Message the group"
                    placeholder="Message the group"
                    defaultValue={attempt?.typed.body}
                    autoComplete="off"
                    enterKeyHint="send"
                    required
                />
                <button>Send</button>
            </form>
        </>
    );
}

export function Thread(props: PartProps & {showsEarlier: boolean}): ReactElement {
    const {path, inside, organiserName, showsEarlier} = props;
    if (!inside) {
        return (
            <Section id="chat" title="Chat">
                <p className="muted">{`The group’s chat will show here once ${organiserName} lets you in.`}</p>
            </Section>
        );
    }
    const {items, nextCursor} = inside.messages;
    return (
        <Section id="chat" title="Chat">
            <div id="messages" className="messages" role="log" aria-label="Messages" tabIndex={0}>
                <ol>
                    {nextCursor && (
                        <li id="earlier" className="line">
                            <a className="action" href={`${path}/?cursor=${encodeURIComponent(nextCursor)}#chat`}>
                                Earlier messages
                            </a>
                        </li>
                    )}
                    {[...items].reverse().map(message => (
                        <Entry key={message.seq} {...props} message={message} />
                    ))}
                    {showsEarlier && (
                        <li id="latest" className="line">
                            <a className="action" href={`${path}/#chat`}>
                                Latest messages
                            </a>
                        </li>
                    )}
                </ol>
            </div>
            <Composer {...props} />
            <a className="action" href={`${path}/safety`}>
                Report or block
            </a>
        </Section>
    );
}
