import {MAX_AREA_NAME_LENGTH} from '@sevenish/contract';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {partOfScope, type PartOfTown} from '../../entities/partOfTown';
import {scopeOf} from '../../entities/searchScope';
import {useLocalities} from '../../hooks/suggestions/useLocalities';
import {GUTTER} from '../../styles/tokens';
import ChoiceRow from '../ChoiceRow';
import MenuRow from '../MenuRow';
import Row from '../Row';
import SearchField from '../SearchField';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';

interface Props {
    chosen: PartOfTown;
    offered: PartOfTown[];
    onPick(part: PartOfTown): void;
}

const styles = StyleSheet.create({
    search: {marginHorizontal: GUTTER, marginBottom: 8},
    // Three rows' worth, so that the field holds still as the results change.
    rows: {minHeight: 150},
});

export default function PartOfTownPicker({chosen, offered, onPick}: Props) {
    const [typed, setTyped] = useState('');
    const words = typed.trim();
    const localities = useLocalities(words, chosen.box);
    return (
        <>
            <SearchField
                label="Street or area"
                value={typed}
                onChangeText={setTyped}
                maxLength={MAX_AREA_NAME_LENGTH}
                style={styles.search}
            />
            <View style={styles.rows}>
                {words ? (
                    <SectionState query={localities} skeleton={<SkeletonRows count={1} />}>
                        {found =>
                            found.length > 0 ? (
                                found.map(locality => (
                                    <MenuRow
                                        key={[locality.name, locality.bbox].join()}
                                        title={locality.name}
                                        value={locality.areaName}
                                        onPress={() => onPick(partOfScope(scopeOf(locality)))}
                                    />
                                ))
                            ) : (
                                <Row title="No street or area found" subtitle="Try a main street, or the town." />
                            )
                        }
                    </SectionState>
                ) : (
                    offered.map(part => (
                        <ChoiceRow
                            key={part.title}
                            role="radio"
                            title={part.title}
                            selected={part.title === chosen.title}
                            onPress={() => onPick(part)}
                        />
                    ))
                )}
            </View>
        </>
    );
}
