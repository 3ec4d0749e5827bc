import {
    answerTo,
    changesTo,
    CLOSED_FOR_NOW,
    coversDay,
    describeContradiction,
    describeOverlap,
    EDIT_LIMITS,
    factsOf,
    findOverlaps,
    formatDistance,
    fromFacts,
    impliedBy,
    isPause,
    isSeason,
    isSettledOn,
    metersBetween,
    placeDay,
    Refusal,
    rulesBesideNewWeek,
    topicOf,
    TOPICS,
    type Editable,
    type FactLists,
    type HoursRule,
} from '@sevenish/contract';
import {compact, difference, pick, uniq} from 'es-toolkit';
import {isOffensive} from '../moderation';
import type {PlaceChanges, PlaceWithHours} from '../places';
import type {EditRow} from './tables';

export function editableOf(place: PlaceWithHours, now: Date): Required<Editable> {
    const isRunning = ({dates}: HoursRule) => !dates || coversDay(dates, placeDay(place.timeZone, now));
    const pause = place.hoursRules.filter(isPause).some(isRunning) ? 'temporary' : null;
    return {
        ...pick(place, ['name', 'address', 'lat', 'lng', 'cuisines', 'priceLevel', 'hours', 'amenities', 'lacks']),
        closure: place.closedForGood ? 'permanent' : pause,
    };
}

/** Either list may be given alone. Its answers then override the place's other list. */
function readFacts(place: FactLists, {amenities, lacks}: Editable): FactLists {
    if (amenities?.some(amenity => lacks?.includes(topicOf(amenity)))) {
        throw Refusal.ofField('lacks', 'A place can’t both have an amenity and lack it.');
    }
    const kept = {amenities: amenities ? [] : place.amenities, lacks: lacks ? [] : place.lacks};
    const given = factsOf({amenities, lacks});
    const lists = fromFacts([...given, ...factsOf(kept), ...impliedBy(difference(given, factsOf(place)))]);
    const contradiction = describeContradiction(factsOf(lists));
    if (contradiction) {
        throw Refusal.ofField('lacks', contradiction);
    }
    return lists;
}

function checkPin(place: PlaceWithHours, {lat, lng}: Editable): void {
    if ((lat === undefined) !== (lng === undefined)) {
        throw Refusal.ofField(lat === undefined ? 'lat' : 'lng', 'Give both the latitude and the longitude.');
    }
    const {moveMeters} = EDIT_LIMITS;
    if (metersBetween(place, {lat: lat ?? place.lat, lng: lng ?? place.lng}) > moveMeters) {
        const farthest = `${formatDistance(moveMeters)} (${formatDistance(moveMeters, {metric: true})})`;
        throw new Refusal('INVALID_INPUT', `A pin can move at most ${farthest}. Add the place anew instead.`);
    }
}

/** What the given fields would change, if that is fit to be reviewed. */
export function readChanges(place: PlaceWithHours, given: Editable, now: Date): Editable {
    checkPin(place, given);
    const changes = changesTo(editableOf(place, now), {
        ...given,
        cuisines: given.cuisines && uniq(given.cuisines),
        ...((given.amenities || given.lacks) && readFacts(place, given)),
    });
    if (Object.keys(changes).length === 0) {
        throw new Refusal('INVALID_INPUT', 'This is what the place already says. Change what is wrong first.');
    }
    const [overlap] = findOverlaps(changes.hours ?? []);
    if (overlap) {
        throw Refusal.ofField('hours', describeOverlap(overlap));
    }
    for (const field of ['name', 'address'] as const) {
        if (isOffensive(changes[field] ?? '')) {
            throw Refusal.ofField(field, `This ${field} may offend. If it is right, report the place and say so.`);
        }
    }
    return changes;
}

/** Only the answers that the diner changed. Any other may have been corrected since. */
function factsOnTopOf(place: FactLists, {changes, previous}: EditRow): FactLists {
    const [now, then, suggested] = [factsOf(place), factsOf(previous), factsOf(changes)];
    const answers = TOPICS.map(topic =>
        answerTo(topic, answerTo(topic, suggested) === answerTo(topic, then) ? now : suggested),
    );
    return fromFacts(compact(answers));
}

/** What an edit would change in the place as it is now. */
export function remainingChanges(place: PlaceWithHours, edit: EditRow, now: Date): Editable {
    return changesTo(editableOf(place, now), {...edit.changes, ...factsOnTopOf(place, edit)});
}

/** New weekly hours keep the holiday and date rules, except a season in progress, which would override them. */
export function toPlaceChanges(place: PlaceWithHours, {closure, ...changes}: Editable, now: Date): PlaceChanges {
    if (!changes.hours && closure === undefined) {
        return changes;
    }
    const isRunningSeason = (rule: HoursRule) => isSeason(rule) && isSettledOn(placeDay(place.timeZone, now), rule);
    const kept = changes.hours ? rulesBesideNewWeek(place).filter(rule => !isRunningSeason(rule)) : place.hoursRules;
    if (closure === undefined) {
        return {
            ...changes,
            closedForGood: place.closedForGood,
            hoursRules: uniq([...kept, ...place.hoursRules.filter(isPause)]),
        };
    }
    const rules = kept.filter(rule => !isPause(rule));
    return {
        ...changes,
        closedForGood: closure === 'permanent',
        hoursRules: closure === 'temporary' ? [...rules, CLOSED_FOR_NOW] : rules,
    };
}
