import {useNavigation} from '../../hooks/navigation/useNavigation';
import EmptyState from '../EmptyState';

interface Props {
    /** Given when the feed starts on a later day. */
    onBackToToday?(): void;
}

export default function NothingOn({onBackToToday}: Props) {
    const navigation = useNavigation();
    return onBackToToday ? (
        <EmptyState
            icon="calendar-blank-outline"
            title="Nothing this far ahead"
            message="Days with a dot have something on."
            action={{title: 'Back to today', onPress: onBackToToday}}
        />
    ) : (
        <EmptyState
            icon="calendar-star"
            title="Nothing on yet"
            message="Specials, events and new photos show here as restaurants and diners share them."
            action={{title: 'Explore places', onPress: () => navigation.showInTab('Explore')}}
        />
    );
}
