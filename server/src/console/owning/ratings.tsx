import {mdiStarOutline} from '@mdi/js';
import {
    countOf,
    formatRating,
    MAX_REPLY_LENGTH,
    MAX_STARS,
    parse,
    pluralise,
    replyFormSchema,
    type Rating,
} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {getOwnRating, listOwnRatings, removeReply, replyToRating} from '../../features/ratings';
import {countInterest} from '../../features/stats';
import {ownerPath} from '../../platform/http/addresses';
import {sameVersion, type Values} from '../parsers/values';
import {TextArea} from '../parts/fields';
import {Action, Form} from '../parts/Form';
import {Ago} from '../parts/labels';
import {Empty, PagedList} from '../parts/lists';
import {Screen} from '../parts/Screen';
import type {Outcome, OwnerRequestContext} from '../requestContext';
import {unlessHidden} from './confirmations';
import {backToPlace} from './menu';

const REPLY_HEADINGS: Record<Rating['state'], string> = {
    shown: 'Your reply',
    held: 'Your reply (waiting for review)',
    hidden: 'Your reply (hidden by a moderator)',
};

const fill = ({reply}: Rating): Values => ({text: reply?.text ?? ''});

function Verdict({rating: {author, stars, text, updatedAt}}: {rating: Rating}): ReactElement {
    return (
        <div className="verdict">
            <h2>{author.displayName}</h2>
            <small>
                <span role="img" aria-label={countOf(stars, 'star')}>
                    {'★'.repeat(stars).padEnd(MAX_STARS, '☆')}
                </span>{' '}
                <Ago at={updatedAt} />
            </small>
            {text && <p>{text}</p>}
        </div>
    );
}

function Figure({value, children}: {value: number | string; children: string}): ReactElement {
    return (
        <li>
            <strong>{value.toLocaleString('en-US')}</strong> {children}
        </li>
    );
}

export async function list({context, owner, place, paging}: OwnerRequestContext): Promise<ReactElement> {
    const page = await listOwnRatings(context, owner, place.id, paging);
    const {saves, plansWon} = await countInterest(context, owner, place.id);
    const empty = (
        <Empty icon={mdiStarOutline} title="No ratings yet">
            When diners rate you in the app, you can reply to them here.
        </Empty>
    );
    return (
        <Screen title="Ratings" lead="You can give each rating one public reply." back={backToPlace(place)}>
            <ul className="tiles figures">
                {place.ratingCount > 0 && (
                    <Figure
                        value={formatRating(place.ratingAvg)}>{`from ${countOf(place.ratingCount, 'rating')}`}</Figure>
                )}
                <Figure value={saves}>{pluralise(saves, 'save')}</Figure>
                <Figure value={plansWon}>{`${pluralise(plansWon, 'plan')} won`}</Figure>
            </ul>
            <PagedList page={page} look="cards" empty={empty}>
                {rating => (
                    <li>
                        <Verdict rating={rating} />
                        {rating.reply && (
                            <div className="copy">
                                <p>{REPLY_HEADINGS[rating.reply.state]}</p>
                                <blockquote>{rating.reply.text}</blockquote>
                            </div>
                        )}
                        {rating.reply?.state !== 'hidden' && (
                            <div className="decisions">
                                <a className="button quiet" href={ownerPath(place, 'ratings', rating.id)}>
                                    {rating.reply ? 'Edit reply' : 'Reply'}
                                    <span className="unseen"> to {rating.author.displayName}</span>
                                </a>
                            </div>
                        )}
                    </li>
                )}
            </PagedList>
        </Screen>
    );
}

export async function editor({context, owner, place, id}: OwnerRequestContext): Promise<ReactElement> {
    const rating = await getOwnRating(context, owner, {restaurantId: place.id, ratingId: id});
    return (
        <Screen title="Reply to a rating" back={{href: ownerPath(place, 'ratings'), label: 'Ratings'}}>
            <ul className="cards">
                <li>
                    <Verdict rating={rating} />
                </li>
            </ul>
            <Form stored={fill(rating)} submit="Publish reply">
                <TextArea
                    name="text"
                    label={`Reply as ${place.name}`}
                    hint={`Anyone can read it. Up to ${MAX_REPLY_LENGTH} characters.`}
                    rows={5}
                />
            </Form>
            {rating.reply && (
                <Action
                    to={ownerPath(place, 'ratings', id, 'delete')}
                    stored={fill(rating)}
                    label="Remove reply"
                    look="danger"
                    question="Remove your reply?"
                />
            )}
        </Screen>
    );
}

export async function save({context, owner, place, id, form}: OwnerRequestContext): Promise<Outcome> {
    const reply = {restaurantId: place.id, ratingId: id, ...parse(replyFormSchema, {text: form.text})};
    const {held} = await replyToRating(context, owner, reply, sameVersion(form, fill));
    return {
        next: ownerPath(place, 'ratings'),
        confirmation: held
            ? 'Your reply will show once a moderator has read it.'
            : unlessHidden(place, 'Your reply is on your page.'),
    };
}

export async function remove({context, owner, place, id, form}: OwnerRequestContext): Promise<Outcome> {
    await removeReply(context, owner, {restaurantId: place.id, ratingId: id}, sameVersion(form, fill));
    return {next: ownerPath(place, 'ratings'), confirmation: 'Your reply is removed.'};
}
