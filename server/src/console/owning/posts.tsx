import {mdiCalendarStar} from '@mdi/js';
import {calendarDate, formatPostTimes, parse, POST_KIND_LABELS} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {
    cancelPost,
    createPost,
    editPost,
    getOwnPost,
    isStillToCome,
    listOwnPosts,
    setDateSkipped,
    type OwnPost,
    type PostRow,
} from '../../features/happening';
import {ownerPath} from '../../platform/http/addresses';
import {formatDate} from '../../platform/time/formatDate';
import {localDay} from '../../platform/time/localDay';
import {sameVersion} from '../parsers/values';
import {Action, Form} from '../parts/Form';
import {Empty, PagedList, Row} from '../parts/lists';
import {Screen} from '../parts/Screen';
import type {Outcome, OwnerRequestContext} from '../requestContext';
import {unlessHidden} from './confirmations';
import {backToPlace} from './menu';
import {fillPost, PostFields, readPost} from './postForm';

const DATES_IN_VIEW = 6;
const STATE_NOTES = {
    held: 'A moderator will read this post before diners see it, because a word in it may offend.',
    hidden: 'A moderator has hidden this post, so it can’t be edited.',
};

const todayAt = ({context, place}: OwnerRequestContext) => localDay(place.timeZone, context.clock.now()).date;

export function describePost(post: PostRow): string {
    const days = post.repeatsUntil ? `${formatDate(post.date, 'cccc')}s` : formatDate(post.date, 'ccc, LLL d, yyyy');
    return compact([POST_KIND_LABELS[post.kind], days, formatPostTimes(post)]).join(' · ');
}

export async function list({context, owner, place, paging}: OwnerRequestContext): Promise<ReactElement> {
    const page = await listOwnPosts(context, owner, {restaurantId: place.id, ...paging});
    const empty = (
        <Empty icon={mdiCalendarStar} title="Nothing posted yet">
            Post a special, an event or news, and diners nearby will see it in Happening.
        </Empty>
    );
    return (
        <Screen
            title="Posts"
            back={backToPlace(place)}
            action={{href: ownerPath(place, 'posts/new'), label: 'New post'}}>
            <PagedList page={page} look="rows" empty={empty}>
                {post => (
                    <Row href={ownerPath(place, 'posts', post.id)} title={post.title} subtitle={describePost(post)}>
                        {post.state === 'held' && <span className="chip special">In review</span>}
                        {post.state === 'hidden' && <span className="chip bad">Hidden</span>}
                        {post.comingDates.length === 0 && <span className="chip">Past</span>}
                    </Row>
                )}
            </PagedList>
        </Screen>
    );
}

function Dates({dates}: {dates: OwnPost['comingDates']}): ReactElement {
    return (
        <ul className="rows dates">
            {dates.map(({date, skipped}) => {
                const day = formatDate(date, 'cccc, LLL d');
                return (
                    <li key={date} className="row">
                        <span className="words">{skipped ? <s>{day}</s> : day}</span>
                        <button className="plain" name={skipped ? 'restore' : 'skip'} value={date}>
                            {skipped ? 'Bring back' : 'Skip'} <span className="unseen">{day}</span>
                        </button>
                    </li>
                );
            })}
        </ul>
    );
}

export async function editor(requestContext: OwnerRequestContext): Promise<ReactElement> {
    const {context, owner, place, id} = requestContext;
    const post = id ? await getOwnPost(context, owner, {id, restaurantId: place.id}) : undefined;
    const here = ownerPath(place, 'posts', id || 'new');
    const dates = post?.repeatsUntil || post?.skippedDates.length ? post.comingDates : [];
    const defaults = fillPost({kind: 'special', title: '', date: todayAt(requestContext)});
    const submit = post ? 'Save' : 'Publish';
    const isHidden = post?.state === 'hidden';
    return (
        <Screen title={post ? 'Edit post' : 'New post'} back={{href: ownerPath(place, 'posts'), label: 'Posts'}}>
            {post && post.state !== 'live' && <p className="notice">{STATE_NOTES[post.state]}</p>}
            <Form to={here} stored={post && fillPost(post)} defaults={defaults} submit={isHidden ? undefined : submit}>
                <fieldset disabled={isHidden}>
                    <PostFields />
                </fieldset>
            </Form>
            {dates.length > 0 && !isHidden && (
                <Form to={`${here}/dates`}>
                    <h2>Coming dates</h2>
                    <Dates dates={dates.slice(0, DATES_IN_VIEW)} />
                    {dates.length > DATES_IN_VIEW && (
                        <details>
                            <summary>Later dates</summary>
                            <Dates dates={dates.slice(DATES_IN_VIEW)} />
                        </details>
                    )}
                </Form>
            )}
            {post && (
                <Action
                    to={`${here}/cancel`}
                    label="Cancel post"
                    look="danger"
                    question="Cancel this post, on all its dates?"
                />
            )}
        </Screen>
    );
}

export async function save(requestContext: OwnerRequestContext): Promise<Outcome> {
    const {context, owner, place, id, form} = requestContext;
    const post = readPost(form, todayAt(requestContext));
    const saved = id
        ? await editPost(context, owner, {...post, id}, sameVersion(form, fillPost))
        : await createPost(context, owner, {...post, restaurantId: place.id});
    const next = ownerPath(place, 'posts');
    if (saved.state === 'held') {
        return {next, confirmation: STATE_NOTES.held};
    }
    if (!(await isStillToCome(context, saved.id))) {
        return {
            next: `${next}/${saved.id}`,
            confirmation: 'Saved, but diners won’t see it, because its time has passed.',
        };
    }
    const repeats = post.repeatsUntil ? `, and repeats until ${formatDate(post.repeatsUntil)}` : '';
    return {next, confirmation: unlessHidden(place, `“${post.title}” is ${id ? 'saved' : 'published'}${repeats}.`)};
}

export async function skip({context, owner, place, id, form}: OwnerRequestContext): Promise<Outcome> {
    const skipped = Boolean(form.skip);
    const date = parse(calendarDate().label('The day').required(), form.skip ?? form.restore);
    await setDateSkipped(context, owner, {id, date, skipped});
    return {
        next: ownerPath(place, 'posts', id),
        confirmation: `${formatDate(date)} is ${skipped ? 'skipped' : 'back on'}.`,
    };
}

export async function cancel({context, owner, place, id}: OwnerRequestContext): Promise<Outcome> {
    await cancelPost(context, owner, {id});
    return {next: ownerPath(place, 'posts'), confirmation: 'The post is cancelled.'};
}
