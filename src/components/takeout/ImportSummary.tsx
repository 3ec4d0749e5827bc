import {countOf, type ListSummary} from '@sevenish/contract';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {compact} from 'es-toolkit';
import {useRef} from 'react';
import type {SavedEntry, Takeout} from '../../entities/takeout';
import {describeIncoming, describeLackOfRoom, describeLeftOut} from '../../entities/takeoutWording';
import type {EntrySelection} from '../../hooks/takeout/useEntrySelection';
import Button from '../Button';
import ChoiceRow from '../ChoiceRow';
import MenuRow from '../MenuRow';
import Notice from '../Notice';
import SectionHeader from '../SectionHeader';
import Explanation from './Explanation';
import StepFooter from './StepFooter';

interface Props {
    takeout: Takeout;
    selection: EntrySelection;
    existing: ListSummary[];
    area?: string | null;
    failure?: string | null;
    onChangeArea(): void;
    onFind(): void;
}

/** Shows what will be sent to the server, for the person to confirm. */
export default function ImportSummary({takeout, selection, existing, area, failure, onChangeArea, onFind}: Props) {
    const {lists, doubtful, businesses, entries, toggleList, toggleBusinesses} = selection;
    const lackOfRoom = describeLackOfRoom(lists, existing);
    const page = useRef<FlashListRef<SavedEntry>>(null);
    const leftOut = describeLeftOut(takeout);
    const unticked = doubtful.filter(entry => !businesses.has(entry));
    const tickAll =
        unticked.length > 0
            ? {title: 'Tick all', onPress: () => toggleBusinesses(unticked)}
            : {title: 'Untick all', onPress: () => toggleBusinesses(doubtful)};
    const header = (
        <>
            <SectionHeader title="Where to look" />
            <MenuRow
                icon="city-variant-outline"
                title={area ?? 'Choose an area'}
                subtitle="You can try other areas afterwards"
                onPress={onChangeArea}
            />
            <SectionHeader title={countOf(lists.length, 'list')} />
            {lists.map(list => (
                <ChoiceRow
                    key={list.name}
                    role="checkbox"
                    icon="format-list-bulleted"
                    title={list.name}
                    subtitle={describeIncoming(list)}
                    selected={list.ticked}
                    onPress={() => toggleList(list.name)}
                />
            ))}
            {leftOut ? <Explanation text={leftOut} /> : null}
            {doubtful.length > 0 && (
                <>
                    <SectionHeader title="Business or private address?" />
                    <Explanation
                        text="These stay on this phone, unless you tick them as businesses."
                        action={doubtful.length > 1 ? tickAll : undefined}
                    />
                </>
            )}
        </>
    );
    return (
        <>
            <FlashList
                ref={page}
                data={doubtful}
                maintainVisibleContentPosition={{disabled: true}}
                ListHeaderComponent={header}
                renderItem={({item: entry}) => (
                    <ChoiceRow
                        role="checkbox"
                        title={entry.name}
                        subtitle={compact([entry.address, entry.list]).join(' · ')}
                        selected={businesses.has(entry)}
                        onPress={() => toggleBusinesses([entry])}
                    />
                )}
            />
            <StepFooter failure={lackOfRoom ?? failure}>
                {unticked.length > 0 && (
                    <Notice
                        rounded
                        message={`${countOf(unticked.length, 'name is', 'names are')} held back.`}
                        action={{
                            title: 'Show',
                            onPress: () => page.current?.scrollToIndex({index: 0, viewPosition: 0.5, animated: true}),
                        }}
                    />
                )}
                <Button
                    title={`Find ${countOf(entries.length, 'place')}`}
                    disabled={entries.length === 0 || lackOfRoom !== undefined}
                    onPress={onFind}
                />
            </StepFooter>
        </>
    );
}
