import {randomUUID} from 'node:crypto';
import type {FeedItem} from '@sevenish/contract';
import {omit, pick, uniq} from 'es-toolkit';
import {onePage, type FakeRoutes} from './fakeServer';
import {aCard} from './places';

/** A Friday. For the fake areas it lasts until long after any test. */
export const TODAY = '2027-01-15';
const DAY_END = '2999-01-01T00:00:00.000Z';

/** A special for all of today, in Brooklyn. */
export function anItem(changes: Partial<FeedItem> = {}): FeedItem {
    const {place = aCard()} = changes;
    return {
        id: randomUUID(),
        restaurantId: place.id,
        kind: 'special',
        title: '$2 tacos',
        body: '',
        date: TODAY,
        startsAt: null,
        endsAt: null,
        startTime: null,
        endTime: null,
        weekly: false,
        areaName: 'Brooklyn',
        place,
        ...changes,
    };
}

export function happeningRoutes(items: FeedItem[]): FakeRoutes {
    const inArea = (area: string) => items.filter(item => item.areaName === area);
    return {
        listHappening: ({area, from = ''}) => onePage(inArea(area).filter(item => item.date >= from)),
        getHappeningOverview: ({area}) => ({
            today: {date: TODAY, endsAt: DAY_END},
            markedDays: uniq(inArea(area).map(item => item.date)),
            tonight: inArea(area)
                .filter(({kind, date}) => kind === 'special' && date === TODAY)
                .map(({id, title, endsAt, place}) => ({id, title, endsAt: endsAt ?? DAY_END, place})),
        }),
        listComingPosts: ({id}) =>
            onePage(items.filter(item => item.restaurantId === id).map(item => omit(item, ['place', 'areaName']))),
        getPostSchedule({id}) {
            const dates = items.filter(item => item.id === id);
            const starts = dates.flatMap(({startsAt}) => startsAt ?? []);
            const event = dates[0] && {
                ...pick(dates[0], ['title', 'body']),
                place: pick(dates[0].place, ['name', 'address']),
                dates: dates.map(date => pick(date, ['startsAt', 'endsAt'])),
                movedAt: new Date().toISOString(),
            };
            return {schedule: {weekly: dates.some(({weekly}) => weekly), starts}, event: event ?? null};
        },
        followPost() {},
    };
}
