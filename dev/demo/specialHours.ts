import {CLOSED_FOR_NOW, type HoursRule} from '@sevenish/contract';
import {DateTime} from 'luxon';
import {readHappyHours, readHours} from '../../server/src/features/imports/normalisers/hours';
import type {PlaceChanges} from '../../server/src/features/places';
import {KNOWN_PLACES, type Sketch} from './sketches';

const HOLIDAYS = readHours('Nov Th[4] off; Dec 24 11:00-15:00; Dec 25 off').hoursRules;
const HAPPY_HOURS = ['Mo-Fr 16:00-19:30', 'Mo-Su 17:00-20:00', 'Mo-Su 15:00-18:00,21:00-23:00'].map(readHappyHours);

/** Counted from the day of seeding, so that Place always has something to warn of. */
function closure(now: Date, fromDays: number, toDays = fromDays): HoursRule {
    const [from, to] = [fromDays, toDays].map(days => {
        const {year, month, day} = DateTime.fromJSDate(now).plus({days});
        return {year, month, day};
    });
    return {...CLOSED_FOR_NOW, dates: fromDays === toDays ? {from} : {from, to}};
}

export function specialHours({name, hours, facts}: Sketch, index: number, now: Date): PlaceChanges {
    if (name === KNOWN_PLACES.greenhouse.name) {
        return {hoursRules: [closure(now, 9)]};
    }
    // No demo plan goes there, so the town can be seeded for a holiday too.
    if (name === KNOWN_PLACES.sushiKaze.name) {
        return {hoursRules: HOLIDAYS};
    }
    if (name === KNOWN_PLACES.cedarHouse.name) {
        return {hoursRules: [closure(now, 10, 12)]};
    }
    if (name === KNOWN_PLACES.nightOwl.name) {
        return {happyHours: HAPPY_HOURS[0]};
    }
    const hasHappyHour = hours && index % 4 === 0 && facts.includes('alcohol');
    return hasHappyHour ? {happyHours: HAPPY_HOURS[index % HAPPY_HOURS.length]} : {};
}
