import {mdiHistory} from '@mdi/js';
import {id as idField, parse, type Page} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {
    decideReports,
    hideReportedPhoto,
    listDecidedReports,
    listOpenReports,
    readReportedPhoto,
    type ReportGroup,
} from '../../features/reports';
import {readDecision} from '../parts/Form';
import {Empty, PagedList} from '../parts/lists';
import {Screen, Tabs} from '../parts/Screen';
import {asLogged, type Outcome, type RequestContext} from '../requestContext';
import {requireJpeg} from './photos';
import {ReportCard} from './ReportCard';
import {wordingShownIn} from './ShownWording';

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

export async function queue({context, actor, paging}: RequestContext): Promise<ReactElement> {
    const empty = <Empty title="No reports are waiting">Reports from diners and owners appear here.</Empty>;
    return (
        <Screen
            title="Reports"
            lead="Each item is shown as it was when reported. Your decision closes all reports of it.">
            <Tabs tabs={TABS} />
            <Groups page={await listOpenReports(context, actor, 'reported', paging)} empty={empty} />
        </Screen>
    );
}

export async function decided({context, actor, paging}: RequestContext): Promise<ReactElement> {
    const empty = (
        <Empty icon={mdiHistory} title="Nothing has been decided yet">
            Reports and held text move here once they are decided.
        </Empty>
    );
    return (
        <Screen title="Reports" lead="Latest first. You can restore anything that was hidden.">
            <Tabs tabs={TABS} />
            <Groups page={await listDecidedReports(context, actor, paging)} empty={empty} />
        </Screen>
    );
}

export async function held({context, actor, paging}: RequestContext): Promise<ReactElement> {
    const empty = <Empty title="No text is waiting">Ratings and posts that may offend arrive here.</Empty>;
    return (
        <Screen
            title="Held text"
            lead="Text caught by the word filter, and ratings that replace a hidden one. Only the author sees it until you publish it.">
            <Groups page={await listOpenReports(context, actor, 'held', paging)} empty={empty} />
        </Screen>
    );
}

export async function photo({context, actor, id}: RequestContext): Promise<Buffer> {
    return requireJpeg(await readReportedPhoto(context, actor, id));
}

export async function decide({context, actor, form}: RequestContext): Promise<Outcome> {
    const {itemId, decision} = readDecision(form, ['hide', 'resolve', 'dismiss', 'restore', 'hidePhoto']);
    if (decision === 'hidePhoto') {
        const photoId = parse(idField().label('The photo').required(), form.photo);
        return asLogged(await hideReportedPhoto(context, actor, itemId, photoId));
    }
    return asLogged(await decideReports(context, actor, itemId, decision, wordingShownIn(form)));
}
