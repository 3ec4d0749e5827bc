import {mdiHistory} from '@mdi/js';
import type {ReactElement} from 'react';
import {readLog, type LogEntry} from '../../features/moderation';
import {Empty, Paged} from '../parts/lists';
import {Screen} from '../parts/Screen';
import type {RequestContext} from '../requestContext';
import {AccountLink, PlaceLink} from './links';

const WHEN = new Intl.DateTimeFormat('en-US', {dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC'});

function Entry({entry}: {entry: LogEntry}): ReactElement {
    const {action, detail, reviewId, createdAt} = entry;
    return (
        <tr>
            <td>
                <strong>{reviewId ? <a href={`/console/photos/reviews/${reviewId}`}>{action}</a> : action}</strong>
                {detail && <small>{detail}</small>}
            </td>
            <td>
                <PlaceLink id={entry.restaurantId} name={entry.placeName} />
                <AccountLink id={entry.personId} name={entry.personName} />
            </td>
            <td className="muted">{entry.moderatorEmail ?? 'A former moderator'}</td>
            <td className="muted">
                <time dateTime={createdAt}>{WHEN.format(new Date(createdAt))}</time>
            </td>
        </tr>
    );
}

export function LogTable({title, entries}: {title?: string; entries: LogEntry[]}): ReactElement | null {
    return entries.length === 0 ? null : (
        <>
            {title && <h2>{title}</h2>}
            <table>
                <thead>
                    <tr>
                        <th>Decision</th>
                        <th>About</th>
                        <th>Moderator</th>
                        <th>When (UTC)</th>
                    </tr>
                </thead>
                <tbody>
                    {entries.map(entry => (
                        <Entry key={entry.id} entry={entry} />
                    ))}
                </tbody>
            </table>
        </>
    );
}

export async function logPage({context, actor, paging}: RequestContext): Promise<ReactElement> {
    const page = await readLog(context, actor, {}, paging);
    const empty = (
        <Empty icon={mdiHistory} title="No decisions yet">
            Everything that a moderator changes is listed here.
        </Empty>
    );
    return (
        <Screen title="Log" lead="Who decided what, latest first." wide>
            <Paged page={page} empty={empty} first="Latest" next="Older">
                <LogTable entries={page.items} />
            </Paged>
        </Screen>
    );
}
