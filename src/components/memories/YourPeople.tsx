import {formatMealDay, wentWith} from '../../entities/memoryWording';
import {usePlaceMemories} from '../../hooks/memories/usePlaceMemories';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useRatingMenu} from '../../hooks/ratings/useRatings';
import {useMinute} from '../../hooks/time/useMinute';
import MenuRow from '../MenuRow';
import ShortList from '../plans/ShortList';
import RatingRow from '../ratings/RatingRow';
import SectionHeader from '../SectionHeader';

interface Props {
    placeId: string;
}

const SHOWN_AT_FIRST = 2;

/** What friends made of a place, and the meals that the person has had there. */
export default function YourPeople({placeId}: Props) {
    const navigation = useNavigation();
    const now = useMinute();
    const showMenu = useRatingMenu(placeId);
    const {ratings, meals} = usePlaceMemories(placeId);
    return (
        <>
            {ratings.length + meals.length > 0 && <SectionHeader title="Your people" />}
            <ShortList items={ratings} length={SHOWN_AT_FIRST} noun="friends’ ratings">
                {rating => <RatingRow key={rating.id} rating={rating} isMine={false} onMenu={showMenu} />}
            </ShortList>
            {meals.map(meal => (
                <MenuRow
                    key={meal.planId}
                    icon="history"
                    title={wentWith(meal)}
                    value={formatMealDay(meal, now)}
                    onPress={() => navigation.push('Plans/Show', {planId: meal.planId})}
                />
            ))}
        </>
    );
}
