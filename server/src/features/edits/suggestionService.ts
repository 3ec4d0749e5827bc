import {
    differencesFrom,
    EDIT_LIMITS,
    id,
    instant,
    Refusal,
    type Edit,
    type Editable,
    type InputOf,
    type Page,
    type Paging,
} from '@sevenish/contract';
import {isEqual, isSubset, omit, pick} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import {ownerPath, publicAddress} from '../../platform/http/addresses';
import {enqueue} from '../../platform/jobs/queue';
import {sendMail} from '../../platform/mail/sendMail';
import {defineLimit} from '../../platform/rateLimit';
import {requireUser} from '../accounts';
import {hasBlocked} from '../friends';
import {isOffensive} from '../moderation';
import {lockPlaces, placeNotFound, placesWithHours, type PlaceRow} from '../places';
import {editableOf, readChanges} from './changes';
import {editsBy, pendingEdits, pendingForOwner} from './suggestionQueries';
import type {EditRow} from './tables';

const countEdit = defineLimit({
    name: 'suggested edits',
    times: EDIT_LIMITS.perDay,
    perSeconds: 24 * 3600,
    message: 'You’ve suggested a lot of edits today. Please send the rest tomorrow.',
});

const detailsIn = ({previous, changes}: Pick<EditRow, 'previous' | 'changes'>) =>
    differencesFrom(previous, changes).map(({label}) => label);

/** One mail for a run of waiting edits. */
async function tellOwner(context: Context, trx: Knex.Transaction, actor: Actor, place: PlaceRow): Promise<void> {
    const {ownerUserId} = place;
    if (!ownerUserId || ownerUserId === actor.id || (await pendingForOwner(trx, ownerUserId, place.id).first('id'))) {
        return;
    }
    const owner = await requireUser(trx, ownerUserId);
    if (owner.status === 'active' && !(await hasBlocked(trx, owner.id, actor.id))) {
        const link = publicAddress(context, ownerPath(place, 'edits'));
        await enqueue(context, trx, sendMail, {
            to: owner.email,
            subject: `A diner suggested an edit to ${place.name}`,
            text: `A diner thinks that ${place.name}’s listing on Sevenish needs a change. Approve or decline it here:\n\n${link}\n`,
        });
    }
}

/** A correction gets another id, so that whoever has read the earlier edit can't approve the new one unseen. */
export async function suggestEdit(
    context: Context,
    actor: Actor,
    {id: restaurantId, note, ...given}: InputOf<'suggestEdit'>,
): Promise<Edit> {
    await countEdit(context, actor.id);
    if (isOffensive(note ?? '')) {
        throw Refusal.ofField('note', 'This note may offend. Please put it another way.');
    }
    return context.db.transaction(async trx => {
        await lockPlaces(trx, [restaurantId]);
        const place = await placesWithHours(trx).where({id: restaurantId, status: 'live'}).first();
        if (!place) {
            throw placeNotFound();
        }
        const changes = readChanges(place, given, context.clock.now());
        const previous = pick(editableOf(place, context.clock.now()), Object.keys(changes) as (keyof Editable)[]);
        const edit = {restaurantId, userId: actor.id, changes, previous, note: note || null};
        const earlier = await pendingEdits(trx).where({restaurantId, userId: actor.id});
        let row = earlier.find(other => isEqual([other.changes, other.note], [changes, edit.note]));
        if (!row) {
            await tellOwner(context, trx, actor, place);
            const replacedIds = earlier
                .filter(other => isSubset(detailsIn(edit), detailsIn(other)))
                .map(other => other.id);
            await trx('placeEdits').whereIn('id', replacedIds).delete();
            [row] = await trx('placeEdits').insert({...edit, createdAt: context.clock.now()}, '*');
        }
        return {...omit(row!, ['userId']), placeName: place.name};
    });
}

export function listMyEdits({db}: Context, actor: Actor, paging: Paging): Promise<Page<Edit>> {
    const columns = {'edit.createdAt': instant(), 'edit.id': id()};
    return readPage(editsBy(db, actor.id), {direction: 'desc', columns}, paging);
}
