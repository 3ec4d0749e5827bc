import {mdiCalendarStar, mdiImageMultipleOutline, mdiMagnify, mdiStarOutline} from '@mdi/js';
import {countOf, line, MAX_STARS, parse} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {PostRow} from '../../features/happening';
import type {PhotoRow} from '../../features/photos';
import {getAnyPlace} from '../../features/places';
import type {RatingRow} from '../../features/ratings';
import {findContent, setContentHidden, type Authored, type ContentType} from '../../features/reports';
import {describePost} from '../owning/posts';
import {textOf} from '../parsers/values';
import {Select, TextField} from '../parts/fields';
import {Decisions, readDecision, SearchForm, type Choice} from '../parts/Form';
import {Ago} from '../parts/labels';
import {Empty, PagedList} from '../parts/lists';
import {asLogged, type Outcome, type RequestContext} from '../requestContext';
import {AccountLink} from './links';
import {WholePhoto} from './PhotoGrid';
import {PlaceScreen} from './PlaceScreen';
import {ShownWording, wordingShownIn} from './ShownWording';

const searchText = line('The search', 140);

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
            Items waiting for review aren’t listed here.
        </Empty>
    );
}

function contentPage<Row>(type: ContentType, icon: string, draw: (item: Row & Authored) => ReactElement) {
    return {
        async list(requestContext: RequestContext): Promise<ReactElement> {
            const {context, actor, id, query, paging} = requestContext;
            const search = {hidden: Boolean(textOf(query, 'hidden')), text: parse(searchText, textOf(query, 'text'))};
            const [place, page] = await Promise.all([
                getAnyPlace(context, actor, id),
                findContent<Row>(context, actor, {type, restaurantId: id, ...search, ...paging}),
            ]);
            const choices: Record<string, Choice> = search.hidden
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
                                <Decisions itemId={item.id} choices={choices}>
                                    <ShownWording wording={item.wording} />
                                </Decisions>
                            </li>
                        )}
                    </PagedList>
                </PlaceScreen>
            );
        },

        async decide({context, actor, id: restaurantId, form}: RequestContext): Promise<Outcome> {
            const {itemId: id, decision} = readDecision(form, ['hide', 'restore']);
            const wasRead = wordingShownIn(form);
            return asLogged(
                await setContentHidden(context, actor, {type, restaurantId, id, hidden: decision === 'hide'}, wasRead),
            );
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
