import {usePlaceMemories} from '../../hooks/memories/usePlaceMemories';
import {useRatingMenu} from '../../hooks/ratings/useRatings';
import ShortList from '../plans/ShortList';
import RatingRow from '../ratings/RatingRow';
import SectionHeader from '../SectionHeader';
import PastMealRow from './PastMealRow';

interface Props {
    placeId: string;
}

const SHOWN_AT_FIRST = 2;

/** Friends' ratings of a place, and the person's past meals there. */
export default function YourPeople({placeId}: Props) {
    const showMenu = useRatingMenu(placeId);
    const {ratings, meals} = usePlaceMemories(placeId);
    return (
        <>
            {ratings.length + meals.length > 0 && <SectionHeader title="Your people" />}
            <ShortList items={ratings} length={SHOWN_AT_FIRST} noun="friends’ ratings">
                {rating => <RatingRow key={rating.id} rating={rating} isMine={false} onMenu={showMenu} />}
            </ShortList>
            {meals.map(meal => (
                <PastMealRow key={meal.planId} meal={meal} />
            ))}
        </>
    );
}
