import {countOf} from '@sevenish/contract';
import {countBy, uniqBy, upperFirst} from 'es-toolkit';
import type {ReactElement} from 'react';
import {nounFor} from '../../features/moderation';
import type {FiledReport, ReportGroup} from '../../features/reports';
import {Decisions, type Choice} from '../parts/Form';
import {Ago, REASON_LABELS} from '../parts/labels';
import {AccountLink, PlaceLink} from './links';
import {ShownWording} from './ShownWording';
import {holdsNextRating, isRestoredElsewhere, reportedPhotoId, SinceReported} from './SinceReported';

const ORIGINS = {held: 'Held for review', noticed: 'Noticed by a moderator'};

function choicesOnOpen(group: ReportGroup): Record<string, Choice> {
    const {kind, targetType, present} = group;
    if (present && kind === 'held') {
        return {dismiss: {label: 'Publish'}, hide: {label: 'Keep hidden', look: 'danger'}};
    }
    if (!present || present.state === 'hidden') {
        return {resolve: {label: 'Close', look: 'quiet'}};
    }
    return {
        hide: {label: targetType === 'user' ? 'Suspend account' : `Hide ${targetType}`, look: 'danger'},
        ...(reportedPhotoId(group) && {hidePhoto: {label: 'Hide photo', look: 'danger'}}),
        resolve: {label: 'Mark as fixed', look: 'quiet'},
        dismiss: {label: 'Dismiss', look: 'quiet'},
    };
}

function choicesOnDecided(group: ReportGroup): Record<string, Choice> | undefined {
    if (holdsNextRating(group)) {
        return {restore: {label: 'Withdraw the decision', look: 'quiet'}};
    }
    const canRestore = group.targetHidden && group.present?.state === 'hidden' && !isRestoredElsewhere(group);
    return canRestore ? {restore: {label: `Restore ${nounFor(group.targetType)}`, look: 'quiet'}} : undefined;
}

function Standing({group: {state, targetHidden, targetType, present}}: {group: ReportGroup}): ReactElement | null {
    if (!present) {
        return <span className="chip">Deleted</span>;
    }
    if (present.state === 'hidden' || (targetHidden && present.state === 'waiting')) {
        const hidden = targetType === 'user' ? 'Suspended' : 'Hidden';
        return <span className="chip bad">{targetHidden ? hidden : `${hidden} by another decision`}</span>;
    }
    const verdict = state === 'dismissed' ? 'No fault found' : 'Fixed or restored';
    return state === 'open' ? null : <span className="chip">{verdict}</span>;
}

function Copy({report}: {report: FiledReport}): ReactElement {
    return (
        <figure className="copy">
            {report.copyPhotoKey && (
                <img src={`/console/reports/${report.id}/photo.jpg`} alt="As reported" loading="lazy" />
            )}
            {report.copyText && <blockquote>{report.copyText}</blockquote>}
            <figcaption>
                {report.authorId && 'By '}
                <AccountLink id={report.authorId} name={report.authorName} />
                {report.authorId && report.restaurantId && ' at '}
                <PlaceLink id={report.restaurantId} name={report.placeName} />
            </figcaption>
        </figure>
    );
}

function Complaints({reports}: {reports: FiledReport[]}): ReactElement {
    return (
        <div className="complaints">
            {Object.entries(countBy(reports, ({reason}) => REASON_LABELS[reason])).map(([label, count]) => (
                <span key={label} className="chip special">
                    {count > 1 ? `${label} × ${count}` : label}
                </span>
            ))}
            {reports.map(({id, note}) => note && <q key={id}>{note}</q>)}
        </div>
    );
}

export function ReportCard({group}: {group: ReportGroup}): ReactElement {
    const {kind, targetType, reports, decidedAt} = group;
    const choices = decidedAt ? choicesOnDecided(group) : choicesOnOpen(group);
    const photoId = reportedPhotoId(group);
    // A person can change their photo between two reports, and keep their name.
    const copies = uniqBy(reports, report => `${report.copyPhotoKey} ${report.copyText}`);
    return (
        <li>
            <h2>
                {upperFirst(nounFor(targetType))} <Standing group={group} />
            </h2>
            <small>
                {kind === 'reported' ? countOf(group.reportCount, 'report') : ORIGINS[kind]} · {decidedAt && 'decided '}
                <Ago at={decidedAt ?? group.createdAt} />
            </small>
            {copies.map(report => (
                <Copy key={report.id} report={report} />
            ))}
            {kind === 'reported' && <Complaints reports={reports} />}
            <SinceReported group={group} />
            {choices && (
                <Decisions itemId={group.id} choices={choices}>
                    {photoId && <input type="hidden" name="photo" value={photoId} />}
                    {choices.restore && <ShownWording wording={group.present?.text} />}
                </Decisions>
            )}
        </li>
    );
}
