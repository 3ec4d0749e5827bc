import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DatePickerProps} from '../../definitions/Views';
import {fromPickerValue, toPickerValues} from './pickerValues';

/** Android's picker. The library's own component would reset the dialog whenever the screen under it is drawn again. */
export default function DateDialog(props: DatePickerProps) {
    const {mode} = props;
    const readValues = useEffectEvent(() => toPickerValues(props));
    const pick = useEffectEvent((picked: Date) => props.onPick(fromPickerValue(picked, props)));
    const cancel = useEffectEvent(() => props.onCancel());

    useEffect(() => {
        DateTimePickerAndroid.open({
            ...readValues(),
            onValueChange: (_, picked) => pick(picked),
            onDismiss: () => cancel(),
            onError: () => cancel(),
        });
        return () => {
            void DateTimePickerAndroid.dismiss(mode);
        };
    }, [mode]);

    return null;
}
