import RefusedChange from '../../components/lists/RefusedChange';
import MenuRow from '../../components/MenuRow';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import IconAvatar from '../../components/people/IconAvatar';
import SectionHeader from '../../components/SectionHeader';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import {describeList, iconOfList} from '../../entities/listWording';
import {asOnePage} from '../../hooks/api/usePagedQuery';
import {useLists} from '../../hooks/lists/useLists';
import {useNavigation} from '../../hooks/navigation/useNavigation';

export const options: ScreenOptions = {topBar: {title: 'Lists'}};

export default function All() {
    const {push, openModal} = useNavigation();
    return (
        <>
            <OfflineBanner />
            <RefusedChange />
            <PagedList
                query={asOnePage(useLists())}
                keyExtractor={list => list.id}
                renderItem={({item: list}) => (
                    <MenuRow
                        leading={<IconAvatar icon={iconOfList(list)} />}
                        title={list.name}
                        subtitle={describeList(list)}
                        onPress={() => push('Lists/Show', {listId: list.id})}
                    />
                )}
                ListHeaderComponent={
                    <>
                        <MenuRow icon="plus" title="New list" onPress={() => openModal('Lists/New', {})} />
                        <MenuRow
                            icon="import"
                            title="Import from Google Maps"
                            onPress={() => openModal('Takeout/Import', {})}
                        />
                        <SectionHeader title="Your lists" />
                    </>
                }
                skeleton={<SkeletonRows leading="avatar" />}
                // Everyone has Saved places.
                empty={<></>}
            />
        </>
    );
}
