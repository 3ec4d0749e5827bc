import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import type {DatePickerProps} from '../../definitions/Views';
import {fromPickerValue, toPickerValues} from './pickerValues';

const styles = StyleSheet.create({wheels: {alignSelf: 'center'}});

/** iOS's picker is only the wheels, so it gets a sheet and a button of ours. */
export default function DateSheet(props: DatePickerProps) {
    const {title, onPick, onCancel} = props;
    const values = toPickerValues(props);
    const [shown, setShown] = useState(values.value);
    return (
        <Sheet
            visible
            title={title}
            onClose={onCancel}
            footer={<Button title="Done" onPress={() => onPick(fromPickerValue(shown, props))} />}>
            <DateTimePicker
                {...values}
                value={shown}
                display="spinner"
                onValueChange={(_, picked) => setShown(picked)}
                style={styles.wheels}
            />
        </Sheet>
    );
}
