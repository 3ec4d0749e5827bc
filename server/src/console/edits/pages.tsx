import type {ReactElement} from 'react';
import {decideEdit, decideOwnEdit, listOwnEdits, listPendingEdits} from '../../features/edits';
import {AccountLink, PlaceLink} from '../moderating/links';
import {StatusChip} from '../moderating/PlaceSummary';
import {Ago} from '../parts/labels';
import {Empty, PagedList} from '../parts/lists';
import {Screen} from '../parts/Screen';
import {backToPlace} from '../owning/menu';
import type {Outcome, OwnerRequestContext, RequestContext} from '../requestContext';
import {EditCard, readEditDecision} from './EditCard';

const TITLE = 'Suggested edits';
const NONE = <Empty title="No edits are waiting">Diners suggest them from a place’s page in the app.</Empty>;
const DONE = {approved: 'approved', rejected: 'declined'};

export async function queue({context, actor, paging}: RequestContext): Promise<ReactElement> {
    return (
        <Screen
            title={TITLE}
            lead="An approved edit shows at once, and no import undoes it. The diner is told either way.">
            <PagedList page={await listPendingEdits(context, actor, paging)} look="cards" empty={NONE}>
                {edit => (
                    <EditCard edit={edit}>
                        <h2>
                            <PlaceLink {...edit.place} />{' '}
                            {edit.place.status !== 'live' && <StatusChip status={edit.place.status} />}{' '}
                            {edit.place.ownerUserId && <span className="chip">Has an owner</span>}
                        </h2>
                        <small>
                            {edit.place.address && `${edit.place.address} · `}
                            Suggested <Ago at={edit.createdAt} /> by <AccountLink id={edit.userId} name="a diner" />
                        </small>
                        {edit.note && (
                            <p className="aside">
                                <q>{edit.note}</q>
                            </p>
                        )}
                    </EditCard>
                )}
            </PagedList>
        </Screen>
    );
}

export async function decide({context, actor, form}: RequestContext): Promise<Outcome> {
    const decision = readEditDecision(form);
    const {place} = await decideEdit(context, actor, decision);
    return {confirmation: `The edit of ${place.name} is ${DONE[decision.state]}.`};
}

/** An owner sees neither who suggested an edit nor its note. */
export async function ownQueue({context, owner, place, paging}: OwnerRequestContext): Promise<ReactElement> {
    return (
        <Screen
            title={TITLE}
            lead="An approved edit shows at once. Moderators see these too."
            back={backToPlace(place)}>
            <PagedList page={await listOwnEdits(context, owner, place.id, paging)} look="cards" empty={NONE}>
                {edit => (
                    <EditCard edit={edit} canApprove={!edit.movesPin}>
                        <small>
                            Suggested <Ago at={edit.createdAt} /> by a diner.{' '}
                            {edit.movesPin && 'Only a moderator can approve a move on the map.'}
                        </small>
                    </EditCard>
                )}
            </PagedList>
        </Screen>
    );
}

export async function decideOwn({context, owner, place, form}: OwnerRequestContext): Promise<Outcome> {
    const decision = readEditDecision(form);
    await decideOwnEdit(context, owner, place.id, decision);
    return {confirmation: `The edit is ${DONE[decision.state]}.`};
}
