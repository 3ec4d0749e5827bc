import type {PlaceMatch} from '@sevenish/contract';
import {FlashList} from '@shopify/flash-list';
import {countBy} from 'es-toolkit';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Finding} from '../../entities/takeout';
import {describeChosen} from '../../entities/takeoutWording';
import {reviewRows} from '../../factories/takeout/reviewRows';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import EmptyState from '../EmptyState';
import OfflineBanner from '../OfflineBanner';
import SegmentedControl from '../SegmentedControl';
import Explanation from './Explanation';
import FindingRow from './FindingRow';
import StepFooter from './StepFooter';

interface Props {
    findings: Finding[];
    /** The findings that Save would send. */
    toSave: Finding[];
    failure?: string | null;
    onToggle(index: number, placeId: string): void;
    onSave(): void;
    onChangeArea(): void;
}

type Part = PlaceMatch['match'];

const PARTS = {
    sure: {title: 'Found', about: 'Untick any wrong match. Its name stays in the list.', empty: 'No exact matches'},
    choose: {
        title: 'Choose',
        about: 'Tick the place that you meant. If you tick none, only the name is saved.',
        empty: 'Nothing to choose',
    },
    none: {
        title: 'Not found',
        about: 'These stay in your lists as names, with their notes. You can look for them in another area.',
        empty: 'Everything was found',
    },
};
const SHOWN_ORDER: Part[] = ['sure', 'choose', 'none'];
const OPENING_ORDER: Part[] = ['choose', 'sure', 'none'];

const styles = StyleSheet.create({
    parts: {marginHorizontal: GUTTER, marginTop: 12, marginBottom: 4},
});

export default function Review({findings, toSave, failure, onToggle, onSave, onChangeArea}: Props) {
    const counts: Partial<Record<Part, number>> = countBy(findings, ({match}) => match);
    const [part, setPart] = useState(OPENING_ORDER.find(each => counts[each]) ?? 'sure');
    const [expanded, setExpanded] = useState<number[]>([]);
    const options = SHOWN_ORDER.map(value => {
        const count = (counts[value] ?? 0).toLocaleString('en-US');
        return {value, title: `${count}\n${PARTS[value].title}`, label: `${PARTS[value].title}, ${count}`};
    });
    return (
        <>
            <OfflineBanner message="Reconnect to save these." />
            <SegmentedControl label="Matches" options={options} value={part} onChange={setPart} style={styles.parts} />
            <FlashList
                key={part}
                data={reviewRows(findings, part, expanded)}
                keyExtractor={row => row.key}
                getItemType={row => row.kind}
                ListHeaderComponent={counts[part] ? <Explanation text={PARTS[part].about} /> : null}
                ListEmptyComponent={<EmptyState icon="map-search-outline" title={PARTS[part].empty} />}
                renderItem={({item: row}) => (
                    <FindingRow
                        row={row}
                        onToggle={placeId => onToggle(row.index, placeId)}
                        onExpand={() => setExpanded([...expanded, row.index])}
                    />
                )}
            />
            <StepFooter failure={failure}>
                {toSave.length > 0 && <Button title={`Save ${describeChosen(toSave)}`} onPress={onSave} />}
                {findings.every(({chosenIds}) => chosenIds.length === 0) && (
                    <Button kind="tinted" title="Try another area" onPress={onChangeArea} />
                )}
            </StepFooter>
        </>
    );
}
