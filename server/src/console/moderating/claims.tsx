import type {ReactElement} from 'react';
import {decideClaim, listPendingClaims, type PendingClaim} from '../../features/claims/review';
import {Decisions, readDecision} from '../parts/Form';
import {Ago} from '../parts/labels';
import {Empty, Facts, PagedList} from '../parts/lists';
import {Screen} from '../parts/Screen';
import type {Outcome, Visit} from '../visit';
import {AccountLink, PlaceLink} from './links';
import {moderate} from './log';

function ClaimCard({claim}: {claim: PendingClaim}): ReactElement {
    const facts = {
        Address: claim.placeAddress,
        Claimant: `${claim.name}, ${claim.role}`,
        'Business e-mail': claim.businessEmail,
        Account: <AccountLink id={claim.userId} name={claim.accountEmail} />,
    };
    const choices = {
        approved: {label: 'Approve', question: `Let ${claim.accountEmail} manage ${claim.placeName}?`},
        rejected: {label: 'Reject', look: 'danger'},
    } as const;
    return (
        <li>
            <h2>
                <PlaceLink id={claim.restaurantId} name={claim.placeName} />
            </h2>
            <small>
                Claimed <Ago at={claim.createdAt} />
            </small>
            <Facts facts={facts} />
            <Decisions itemId={claim.id} choices={choices} />
        </li>
    );
}

export async function queue({context, paging}: Visit): Promise<ReactElement> {
    const empty = <Empty title="No claims are waiting">Owners claim their places in the app.</Empty>;
    return (
        <Screen
            title="Claims"
            lead="Only the account’s address is verified, so check with the restaurant first. The claimant is mailed your decision.">
            <PagedList page={await listPendingClaims(context, paging)} look="cards" empty={empty}>
                {claim => <ClaimCard claim={claim} />}
            </PagedList>
        </Screen>
    );
}

export function decide(visit: Visit): Promise<Outcome> {
    const {itemId, decision} = readDecision(visit.form, ['approved', 'rejected']);
    return moderate(visit, async trx => {
        const {placeName, restaurantId, userId} = await decideClaim(visit.context, trx, itemId, decision);
        const action = decision === 'approved' ? 'Approved a claim' : 'Rejected a claim';
        return {news: `The claim on ${placeName} is ${decision}.`, log: {action, restaurantId, personId: userId}};
    });
}
