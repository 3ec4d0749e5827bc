import {MAX_AREA_NAME_LENGTH, type Area} from '@sevenish/contract';
import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {usePagedQuery} from '../../hooks/api/usePagedQuery';
import {useCurrentArea} from '../../hooks/areas/useCurrentArea';
import {useDebounced} from '../../hooks/time/useDebounced';
import {GUTTER} from '../../styles/tokens';
import ChoiceRow from '../ChoiceRow';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import SearchField from '../SearchField';

interface Props {
    selectedName?: string | null;
    onPick(area: Area): void;
}

const styles = StyleSheet.create({
    search: {marginHorizontal: GUTTER, marginVertical: 12},
});

/** A full-screen list of the server's areas, starting with the person's current area. */
export default function AreaPicker({selectedName, onPick}: Props) {
    const [typed, setTyped] = useState('');
    const q = useDebounced(typed.trim());
    const areas = usePagedQuery('listAreas', {q}, {placeholderData: keepPreviousData, meta: {persist: q === ''}});
    const nearby = useCurrentArea().area;
    const data = areas.data && nearby && !q ? [nearby, ...areas.data.filter(({id}) => id !== nearby.id)] : areas.data;
    return (
        <>
            <SearchField
                label="Search cities"
                value={typed}
                onChangeText={setTyped}
                maxLength={MAX_AREA_NAME_LENGTH}
                style={styles.search}
            />
            <PagedList
                query={{...areas, data}}
                automaticallyAdjustKeyboardInsets
                keyExtractor={area => area.id}
                renderItem={({item: area}) => (
                    <ChoiceRow
                        role="radio"
                        title={area.name}
                        subtitle={area.id === nearby?.id ? 'Where you are now' : undefined}
                        icon={area.id === nearby?.id ? 'crosshairs-gps' : 'city-variant-outline'}
                        selected={area.name === selectedName}
                        onPress={() => onPick(area)}
                    />
                )}
                empty={
                    <EmptyState
                        icon="city-variant-outline"
                        title={q ? 'No area by that name' : 'No areas yet'}
                        message={q ? 'Check the spelling, or try the nearest large city.' : 'Look again in a few days.'}
                    />
                }
            />
        </>
    );
}
