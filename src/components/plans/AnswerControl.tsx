import type {ComponentProps} from 'react';
import {WAITING_LABEL} from '../../entities/planAnswers';
import Icon from '../Icon';
import SegmentedControl from '../SegmentedControl';

interface Props<T> extends ComponentProps<typeof SegmentedControl<T>> {
    /** The chosen answer has yet to reach the server. */
    waiting: boolean;
}

export default function AnswerControl<T>({waiting, options, ...control}: Props<T>) {
    const marked = options.map(option =>
        waiting && option.value === control.value
            ? {...option, label: `${option.title}, ${WAITING_LABEL}`, mark: <Icon name="clock-outline" size={16} />}
            : option,
    );
    return <SegmentedControl {...control} options={marked} />;
}
