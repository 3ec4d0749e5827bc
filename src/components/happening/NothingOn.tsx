import {View} from 'react-native';
import type {SearchScope} from '../../entities/searchScope';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useServices} from '../../hooks/useServices';
import EmptyState from '../EmptyState';
import MenuRow from '../MenuRow';
import SectionHeader from '../SectionHeader';

interface Props {
    /** The feed's area, unless the feed is Around me. */
    scope: SearchScope | undefined;
    /** Given when the feed starts on a later day. */
    onBackToToday?(): void;
}

/** Each of these is used unchanged as Explore's search text. */
const SEARCHES = [
    {words: 'Happy hour now', icon: 'glass-cocktail'},
    {words: 'Open after midnight', icon: 'weather-night'},
    {words: 'Outdoor seats, open now', icon: 'table-picnic'},
    {words: 'Coffee with Wi-Fi', icon: 'coffee-outline'},
] as const;

export default function NothingOn({scope, onBackToToday}: Props) {
    const {searches} = useServices();
    const navigation = useNavigation();

    function search(words: string) {
        searches.request({words, scope});
        void navigation.showInTab('Explore');
    }

    return onBackToToday ? (
        <EmptyState
            icon="calendar-blank-outline"
            title="Nothing this far ahead"
            message="Days with a dot have something on."
            action={{title: 'Back to today', onPress: onBackToToday}}
        />
    ) : (
        <View>
            <EmptyState
                icon="calendar-star"
                title="Nothing on yet"
                message="Specials, events and new photos show here as restaurants and diners share them."
            />
            <SectionHeader title="Find something on the map" />
            {SEARCHES.map(({words, icon}) => (
                <MenuRow key={words} icon={icon} title={words} onPress={() => search(words)} />
            ))}
        </View>
    );
}
