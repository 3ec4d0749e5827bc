import {PAGE_SIZE, tierAllows, type Place} from '@sevenish/contract';
import {skipToken} from '@tanstack/react-query';
import {useState} from 'react';
import {useApiQuery} from '../../hooks/api/useApiQuery';
import MenuRow from '../MenuRow';
import SectionHeader from '../SectionHeader';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import ComingPostRow from './ComingPostRow';

interface Props {
    place: Place;
}

const SHOWN_AT_FIRST = 2;

/** A section of Place, which is left out when the place has nothing coming. */
export default function ComingPosts({place}: Props) {
    const [showsAll, setShowsAll] = useState(false);
    const mayPost = place.status === 'live' && tierAllows(place.tier, 'posts');
    const posts = useApiQuery('listComingPosts', mayPost ? {id: place.id, limit: PAGE_SIZE.most} : skipToken);
    if (!mayPost || posts.data?.items.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title="Coming up" />
            <SectionState query={posts} skeleton={<SkeletonRows count={1} leading="avatar" />}>
                {({items}) => (
                    <>
                        {(showsAll ? items : items.slice(0, SHOWN_AT_FIRST)).map(post => (
                            <ComingPostRow key={post.id} post={post} place={place} />
                        ))}
                        {!showsAll && items.length > SHOWN_AT_FIRST && (
                            <MenuRow
                                accessory="chevron-down"
                                title={`Show ${items.length - SHOWN_AT_FIRST} more`}
                                onPress={() => setShowsAll(true)}
                            />
                        )}
                    </>
                )}
            </SectionState>
        </>
    );
}
