import {mdiCalendarStar, mdiImageMultipleOutline, mdiMagnify, mdiStarOutline} from '@mdi/js';
import {MAX_STARS} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {PostRow} from '../../features/happening/posts/postQueries';
import type {PhotoRow} from '../../features/photos/photoQueries';
import type {RatingRow} from '../../features/ratings/readingService';
import {alreadyDecided} from '../../features/moderation/moderator';
import {hideTarget, restoreTarget} from '../../features/reports/contentService';
import {describePost} from '../owning/posts';
import {Select, TextField} from '../parts/fields';
import {Decisions, readDecision, SearchForm, type Choice} from '../parts/Form';
import {Ago, countOf} from '../parts/labels';
import {Empty, PagedList} from '../parts/lists';
import {readPlace} from '../placeForms/editing';
import {textOf} from '../parsers/values';
import type {Outcome, RequestContext} from '../requestContext';
import {contentOf, findContent, type Authored, type ContentType} from '../../features/reports/contentQueries';
import {AccountLink} from './links';
import {moderate} from '../../features/moderation/logService';
import {WholePhoto} from './PhotoGrid';
import {PlaceScreen} from './PlaceScreen';

function Byline({item, at}: {item: Authored; at: string}): ReactElement {
    return (
        <small className="byline">
            <AccountLink id={item.authorId} name={item.authorName} /> <Ago at={at} />
        </small>
    );
}

function Nothing({
    type,
    icon,
    requestContext: {query},
}: {
    type: ContentType;
    icon: string;
    requestContext: RequestContext;
}): ReactElement {
    if (textOf(query, 'text')) {
        return (
            <Empty icon={mdiMagnify} title={`No ${type} matches`}>
                Try a shorter search, or the other state.
            </Empty>
        );
    }
    return textOf(query, 'hidden') ? (
        <Empty title={`No hidden ${type}s`}>Those that a moderator hides can be restored here.</Empty>
    ) : (
        <Empty icon={icon} title={`No published ${type}s`}>
            Any that wait for review are in their queue.
        </Empty>
    );
}

function contentPage<Row>(type: ContentType, icon: string, draw: (item: Row & Authored) => ReactElement) {
    return {
        async list(requestContext: RequestContext): Promise<ReactElement> {
            const {context, id, query, paging} = requestContext;
            const [place, page] = await Promise.all([
                readPlace(context.db, id),
                findContent<Row>(context.db, type, id, query, paging),
            ]);
            const choices: Record<string, Choice> = textOf(query, 'hidden')
                ? {restore: {label: 'Restore', look: 'quiet'}}
                : {hide: {label: 'Hide', look: 'danger'}};
            return (
                <PlaceScreen place={place}>
                    <SearchForm>
                        <TextField name="text" label={type === 'photo' ? 'Author' : 'Words or author'} type="search" />
                        <Select name="hidden" label="State" blank="Published" options={{yes: 'Hidden'}} />
                    </SearchForm>
                    <PagedList
                        page={page}
                        look={type === 'photo' ? 'photos' : 'rows'}
                        empty={<Nothing type={type} icon={icon} requestContext={requestContext} />}>
                        {item => (
                            <li className={type === 'photo' ? undefined : 'row'}>
                                <div className="words">{draw(item)}</div>
                                <Decisions itemId={item.id} choices={choices} />
                            </li>
                        )}
                    </PagedList>
                </PlaceScreen>
            );
        },

        decide(requestContext: RequestContext): Promise<Outcome> {
            const {context, id: restaurantId, form} = requestContext;
            const {itemId, decision} = readDecision(form, ['hide', 'restore']);
            return moderate(requestContext, async trx => {
                const item = await contentOf(trx, type, restaurantId).where('item.id', itemId).first();
                if (!item) {
                    throw alreadyDecided();
                }
                const [change, verb] = decision === 'hide' ? [hideTarget, 'Hid'] : [restoreTarget, 'Restored'];
                await change(context, trx, {targetType: type, targetId: itemId});
                const action = `${verb} a ${type}`;
                return {confirmation: `${action}.`, log: {action, personId: item.authorId, restaurantId}};
            });
        },
    };
}

export const ratings = contentPage<RatingRow>('rating', mdiStarOutline, rating => (
    <>
        <span className="stars" role="img" aria-label={countOf(rating.stars, 'star')}>
            {'★'.repeat(rating.stars).padEnd(MAX_STARS, '☆')}
        </span>
        {rating.text && <p>{rating.text}</p>}
        <Byline item={rating} at={rating.updatedAt} />
    </>
));

export const photos = contentPage<PhotoRow>('photo', mdiImageMultipleOutline, photo => (
    <>
        <a href={`/console/photos/${photo.id}/full.jpg`}>
            <WholePhoto id={photo.id} by={photo.authorName} />
        </a>
        <Byline item={photo} at={photo.createdAt} />
    </>
));

export const posts = contentPage<PostRow>('post', mdiCalendarStar, post => (
    <>
        <strong>{post.title}</strong>
        <small>{describePost(post)}</small>
        {post.body && <p>{post.body}</p>}
        <Byline item={post} at={post.createdAt} />
    </>
));
