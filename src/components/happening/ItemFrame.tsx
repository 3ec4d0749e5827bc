import {placeLink, type FeedItem, type PlaceCard, type Post} from '@sevenish/contract';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {toCalendarEntry} from '../../factories/calendarEntry';
import {useItemMenu} from '../../hooks/happening/useItemMenu';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import IconButton from '../IconButton';
import AddToCalendar from './AddToCalendar';
import PostText from './PostText';

interface Props {
    item: FeedItem | Post;
    place: PlaceCard;
    /** How far down the options button sits, to be level with the title. */
    optionsTop: number;
    /** A long description opens on a tap. */
    folded?: boolean;
    children: ReactNode;
}

const useStyles = themedStyles(colors => ({
    frame: {paddingHorizontal: GUTTER, paddingVertical: 12, gap: 4, borderBottomWidth: 1, borderColor: colors.line},
    options: {position: 'absolute', right: 4},
    details: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12},
}));

/** Wraps an item in the feed or on Place with its options, its description, and Add to calendar for an event. */
export default function ItemFrame({item, place, optionsTop, folded, children}: Props) {
    const styles = useStyles();
    const showMenu = useItemMenu();
    const {id, kind, title, body, startsAt, weekly} = item;
    const entry = kind === 'event' && startsAt ? toCalendarEntry({...item, startsAt}, place) : undefined;
    return (
        <View style={styles.frame}>
            {children}
            {(entry || body !== '') && (
                <View style={styles.details}>
                    {body !== '' && <PostText key={id} text={body} folded={folded} />}
                    {entry && (
                        <AddToCalendar kind="post" id={id} link={placeLink(place.id)} weekly={weekly} entry={entry} />
                    )}
                </View>
            )}
            <IconButton
                icon="dots-horizontal"
                label={`Options for ${title}`}
                color="muted"
                size={22}
                onPress={() => showMenu(item)}
                style={[styles.options, {top: optionsTop}]}
            />
        </View>
    );
}
