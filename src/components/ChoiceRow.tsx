import Icon from './Icon';
import Row, {type RowProps} from './Row';
import Touchable from './Touchable';

const MARKS = {
    radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
    checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
} as const;

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
    role: keyof typeof MARKS;
    selected: boolean;
    onPress(): void;
    disabled?: boolean;
    /** What a screen reader says in place of the title and the subtitle. */
    label?: string;
}

/** One of a list of options. */
export default function ChoiceRow({role, selected, onPress, disabled, label, ...row}: Props) {
    const mark = <Icon name={MARKS[role][selected ? 'on' : 'off']} size={24} color={selected ? 'brand' : 'outline'} />;
    return (
        <Touchable
            role={role}
            aria-label={label ?? row.title}
            accessibilityHint={label ? undefined : row.subtitle}
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onPress()}>
            <Row {...row} trailing={mark} />
        </Touchable>
    );
}
