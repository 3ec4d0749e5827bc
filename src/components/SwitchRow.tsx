import {Switch} from '@rneui/themed';
import {useColors} from '../styles/theme';
import {FIXED_COLORS} from '../styles/tokens';
import Row, {type RowProps} from './Row';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
    value: boolean;
    onChange(value: boolean): void;
    disabled?: boolean;
}

export default function SwitchRow({value, onChange, disabled, ...row}: Props) {
    const colors = useColors();
    return (
        <Row
            {...row}
            trailing={
                <Switch
                    aria-label={row.title}
                    value={value}
                    onValueChange={onChange}
                    disabled={disabled}
                    color={FIXED_COLORS.white}
                    trackColor={{true: colors.brand, false: colors.outline}}
                />
            }
        />
    );
}
