import {formatCheckedOn, type Place} from '@sevenish/contract';
import {StyleSheet} from 'react-native';
import {useSuggestEdit} from '../../hooks/contribute/useSuggestEdit';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import Text from '../Text';
import WithAside from '../WithAside';

interface Props {
    place: Pick<Place, 'id' | 'checkedOn'>;
}

const styles = StyleSheet.create({
    line: {paddingHorizontal: GUTTER},
    // Its words, and not its unseen edges, line up with the page.
    button: {marginHorizontal: -14},
});

/** How fresh the details are, beside the way to correct them. */
export default function CheckedLine({place: {id, checkedOn}}: Props) {
    const suggestEdit = useSuggestEdit(id);
    return (
        <WithAside
            aside={<Button compact kind="plain" title="Suggest an edit" onPress={suggestEdit} style={styles.button} />}
            style={styles.line}>
            {checkedOn ? <Text variant="secondary">{formatCheckedOn(checkedOn)}</Text> : null}
        </WithAside>
    );
}
