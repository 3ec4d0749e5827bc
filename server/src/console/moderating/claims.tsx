import type {ReactElement} from 'react';
import {decideClaim, listPendingClaims, type PendingClaim} from '../../features/claims';
import {Decisions, readDecision} from '../parts/Form';
import {Ago} from '../parts/labels';
import {Empty, Facts, PagedList} from '../parts/lists';
import {Screen} from '../parts/Screen';
import type {Outcome, RequestContext} from '../requestContext';
import {AccountLink, PlaceLink} from './links';
import {StatusChip} from './PlaceSummary';

const REJECT = {rejected: {label: 'Reject', look: 'danger'}} as const;

const domainOf = (email: string) => email.split('@').at(-1);

/** Only the account's address is verified, and it is private, so moderators see only how the two compare. */
function AddressProof({claim: {accountEmail, businessEmail}}: {claim: PendingClaim}): ReactElement {
    if (accountEmail === businessEmail) {
        return <span className="chip good">Verified</span>;
    }
    const sameDomain = domainOf(accountEmail) === domainOf(businessEmail);
    return <span className="chip special">Not verified{sameDomain && ', but on the account’s domain'}</span>;
}

function ClaimCard({claim}: {claim: PendingClaim}): ReactElement {
    const facts = {
        Address: claim.placeAddress,
        Phone: claim.placePhone,
        Website: claim.placeWebsite,
        Claimant: (
            <>
                <AccountLink id={claim.userId} name={claim.name} />{' '}
                {claim.isSuspended && <span className="chip bad">Suspended</span>}
            </>
        ),
        Role: claim.role,
        'E-mail': (
            <>
                {claim.businessEmail} <AddressProof claim={claim} />
            </>
        ),
    };
    const approved = {label: 'Approve', question: `Let ${claim.name} manage ${claim.placeName}?`};
    return (
        <li>
            <h2>
                <PlaceLink id={claim.restaurantId} name={claim.placeName} />{' '}
                {claim.placeStatus !== 'live' && <StatusChip status={claim.placeStatus} />}
            </h2>
            <small>
                Claimed <Ago at={claim.createdAt} />
            </small>
            <Facts facts={facts} />
            <Decisions itemId={claim.id} choices={claim.isSuspended ? REJECT : {approved, ...REJECT}} />
        </li>
    );
}

export async function queue({context, actor, paging}: RequestContext): Promise<ReactElement> {
    const empty = <Empty title="No claims are waiting">Owners claim their places in the app.</Empty>;
    return (
        <Screen
            title="Claims"
            lead="Check with the restaurant before you approve. We e-mail your decision to the claimant.">
            <PagedList page={await listPendingClaims(context, actor, paging)} look="cards" empty={empty}>
                {claim => <ClaimCard claim={claim} />}
            </PagedList>
        </Screen>
    );
}

export async function decide({context, actor, form}: RequestContext): Promise<Outcome> {
    const {itemId, decision} = readDecision(form, ['approved', 'rejected']);
    const {placeName} = await decideClaim(context, actor, itemId, decision);
    return {confirmation: `The claim on ${placeName} is ${decision}.`};
}
