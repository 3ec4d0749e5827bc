import {countOf} from '@sevenish/contract';
import {countBy, uniqBy, upperFirst} from 'es-toolkit';
import type {ReactElement} from 'react';
import {nounFor} from '../../features/moderation';
import type {FiledReport, ReportGroup} from '../../features/reports';
import {Decisions, type Choice} from '../parts/Form';
import {Ago, REASON_LABELS} from '../parts/labels';
import {AccountLink, PlaceLink} from './links';

const ORIGINS = {held: 'Held for review', noticed: 'Noticed by a moderator'};

function choicesFor({state, kind, targetType, targetHidden}: ReportGroup): Record<string, Choice> | undefined {
    if (state !== 'open') {
        return targetHidden ? {restore: {label: `Restore ${nounFor(targetType)}`, look: 'quiet'}} : undefined;
    }
    if (kind === 'held') {
        return {dismiss: {label: 'Publish'}, hide: {label: 'Keep hidden', look: 'danger'}};
    }
    return {
        hide: {label: targetType === 'user' ? 'Suspend account' : `Hide ${targetType}`, look: 'danger'},
        resolve: {label: 'Mark as fixed', look: 'quiet'},
        dismiss: {label: 'Dismiss', look: 'quiet'},
    };
}

function Verdict({group: {state, targetHidden, targetType}}: {group: ReportGroup}): ReactElement {
    return targetHidden ? (
        <span className="chip bad">{targetType === 'user' ? 'Suspended' : 'Hidden'}</span>
    ) : (
        <span className="chip">{state === 'dismissed' ? 'No fault found' : 'Fixed or restored'}</span>
    );
}

function Copy({report}: {report: FiledReport}): ReactElement {
    return (
        <figure className="copy">
            {report.hasPhoto && (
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
    const choices = choicesFor(group);
    // A person can change their photo between two reports, and keep their name.
    const copies = uniqBy(reports, report => (targetType === 'user' && report.hasPhoto ? report.id : report.copyText));
    return (
        <li>
            <h2>
                {upperFirst(nounFor(targetType))} {decidedAt && <Verdict group={group} />}
            </h2>
            <small>
                {kind === 'reported' ? countOf(group.reportCount, 'report') : ORIGINS[kind]} · {decidedAt && 'decided '}
                <Ago at={decidedAt ?? group.createdAt} />
            </small>
            {copies.map(report => (
                <Copy key={report.id} report={report} />
            ))}
            {kind === 'reported' && <Complaints reports={reports} />}
            {choices && <Decisions itemId={group.id} choices={choices} />}
        </li>
    );
}
