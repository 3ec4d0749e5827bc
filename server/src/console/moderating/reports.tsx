import {mdiHistory} from '@mdi/js';
import type {Page} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {
    decideReports,
    restoreReported,
    type ReportDecision,
} from '../../features/moderation/reportGroups/decisionQueries';
import {
    listDecidedReports,
    listOpenReports,
    readReportedPhoto,
    type ReportGroup,
} from '../../features/reports/queueService';
import {readDecision} from '../parts/Form';
import {Empty, PagedList} from '../parts/lists';
import {Screen, Tabs} from '../parts/Screen';
import type {Outcome, RequestContext} from '../requestContext';
import {refuseOwnSuspension} from './accounts';
import {moderate} from '../../features/moderation/logService';
import {requireJpeg} from './photos';
import {nounFor, ReportCard} from './ReportCard';

const TABS = [
    {href: '/console/reports', label: 'Open'},
    {href: '/console/reports/decided', label: 'Decided'},
];

function Groups({page, empty}: {page: Page<ReportGroup>; empty: ReactElement}): ReactElement {
    return (
        <PagedList page={page} look="cards" empty={empty}>
            {group => <ReportCard group={group} />}
        </PagedList>
    );
}

export async function queue({context, paging}: RequestContext): Promise<ReactElement> {
    const empty = <Empty title="No reports are waiting">Whatever diners and owners report arrives here.</Empty>;
    return (
        <Screen title="Reports" lead="Each is shown as it was when reported. One decision closes all its reports.">
            <Tabs tabs={TABS} />
            <Groups page={await listOpenReports(context, 'reported', paging)} empty={empty} />
        </Screen>
    );
}

export async function decided({context, paging}: RequestContext): Promise<ReactElement> {
    const empty = (
        <Empty icon={mdiHistory} title="Nothing has been decided yet">
            Reports and held text move here once they are decided.
        </Empty>
    );
    return (
        <Screen title="Reports" lead="Latest first. Whatever was hidden can be restored.">
            <Tabs tabs={TABS} />
            <Groups page={await listDecidedReports(context, paging)} empty={empty} />
        </Screen>
    );
}

export async function held({context, paging}: RequestContext): Promise<ReactElement> {
    const empty = <Empty title="No text is waiting">Ratings and posts that may offend arrive here.</Empty>;
    return (
        <Screen
            title="Held text"
            lead="The filter stopped these, or they replace a hidden rating. Only their authors see them until you publish them.">
            <Groups page={await listOpenReports(context, 'held', paging)} empty={empty} />
        </Screen>
    );
}

export async function photo({context, id}: RequestContext): Promise<Buffer> {
    return requireJpeg(await readReportedPhoto(context, id));
}

function describe(decision: ReportDecision | 'restore', {kind, targetType}: ReportGroup): string {
    const noun = nounFor(targetType);
    const verb = {
        hide: targetType === 'user' ? 'Suspended' : 'Hid',
        restore: 'Restored',
        resolve: kind === 'held' ? 'Published' : 'Closed as fixed the reports on',
        dismiss: kind === 'held' ? 'Published' : 'Dismissed the reports on',
    }[decision];
    return `${verb} ${noun.startsWith('a') ? 'an' : 'a'} ${noun}`;
}

export function decide(requestContext: RequestContext): Promise<Outcome> {
    const {context, form} = requestContext;
    const {itemId: groupId, decision} = readDecision(form, ['hide', 'resolve', 'dismiss', 'restore']);
    return moderate(requestContext, async trx => {
        const target = await (decision === 'restore'
            ? restoreReported(context, trx, groupId)
            : decideReports(context, trx, groupId, decision));
        if (decision === 'hide' && target.targetType === 'user') {
            refuseOwnSuspension(requestContext, target.targetId);
        }
        const group = await trx('reportGroups')
            .join('reports', 'groupId', 'reportGroups.id')
            .where({groupId})
            .first('kind', 'targetType', 'authorId', 'restaurantId');
        const action = describe(decision, group);
        return {confirmation: `${action}.`, log: {action, personId: group.authorId, restaurantId: group.restaurantId}};
    });
}
