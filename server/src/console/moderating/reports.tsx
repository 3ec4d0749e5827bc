import {mdiHistory} from '@mdi/js';
import type {Page} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {decideReports, restoreReported, type ReportDecision} from '../../features/reports/decisions';
import {listDecidedReports, listOpenReports, readReportedPhoto, type ReportGroup} from '../../features/reports/queue';
import {readDecision} from '../parts/Form';
import {Empty, PagedList} from '../parts/lists';
import {Screen, Tabs} from '../parts/Screen';
import type {Outcome, Visit} from '../visit';
import {refuseOwnSuspension} from './accounts';
import {moderate} from './log';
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

export async function queue({context, paging}: Visit): Promise<ReactElement> {
    const empty = <Empty title="No reports are waiting">Whatever diners and owners report arrives here.</Empty>;
    return (
        <Screen title="Reports" lead="Each is shown as it was when reported. One decision closes all its reports.">
            <Tabs tabs={TABS} />
            <Groups page={await listOpenReports(context, 'reported', paging)} empty={empty} />
        </Screen>
    );
}

export async function decided({context, paging}: Visit): Promise<ReactElement> {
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

export async function held({context, paging}: Visit): Promise<ReactElement> {
    const empty = <Empty title="No text is waiting">Ratings and posts that may offend arrive here.</Empty>;
    return (
        <Screen
            title="Held text"
            lead="The filter stopped these, or they replace a hidden rating. Only their authors see them until you publish them.">
            <Groups page={await listOpenReports(context, 'held', paging)} empty={empty} />
        </Screen>
    );
}

export async function photo({context, id}: Visit): Promise<Buffer> {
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

export function decide(visit: Visit): Promise<Outcome> {
    const {context, form} = visit;
    const {itemId: groupId, decision} = readDecision(form, ['hide', 'resolve', 'dismiss', 'restore']);
    return moderate(visit, async trx => {
        const target = await (decision === 'restore'
            ? restoreReported(context, trx, groupId)
            : decideReports(context, trx, groupId, decision));
        if (decision === 'hide' && target.targetType === 'user') {
            refuseOwnSuspension(visit, target.targetId);
        }
        const group = await trx('reportGroups')
            .join('reports', 'groupId', 'reportGroups.id')
            .where({groupId})
            .first('kind', 'targetType', 'authorId', 'restaurantId');
        const action = describe(decision, group);
        return {news: `${action}.`, log: {action, personId: group.authorId, restaurantId: group.restaurantId}};
    });
}
