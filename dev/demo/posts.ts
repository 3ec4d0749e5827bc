import type {PostForm, PostKind} from '@sevenish/contract';
import {KITCHENS, type Kitchen} from './kitchens';
import type {KNOWN_PLACES} from './sketches';

export type DemoPost = Omit<PostForm, 'date'>;

type KnownPlace = keyof typeof KNOWN_PLACES;

const writer =
    (kind: PostKind) =>
    (title: string, hours = '', body = ''): DemoPost => {
        const [startTime, endTime] = hours.split('-');
        return {kind, title, body, startTime, endTime};
    };
const special = writer('special');
const event = writer('event');
const news = writer('news');

/** With their weekdays, from Sunday as 0. */
export const HOUSE_POSTS: [KnownPlace, number[], DemoPost][] = [
    ['casaColibri', [2, 4, 5], special('$2 tacos', '-21:00')],
    ['casaColibri', [1, 3], special('Tamales by the dozen', '17:00-22:00')],
    ['casaColibri', [0, 6], special('Pozole for the table')],
    ['nightOwl', [1, 3, 4, 5], special('Half-price gyoza', '17:00-00:00')],
    ['nightOwl', [0, 2, 6], special('Free extra noodles', '18:00-00:00')],
    ['fornoNove', [0, 1, 2, 3], special('Two pies for $24', '17:00-22:00')],
    ['fornoNove', [4, 5, 6], special('Carafe with any two pies', '-22:00')],
    ['fornoNove', [4, 5], event('Jazz trio by the oven', '19:30-22:00', 'No cover. Tables for up to ten.')],
    ['fornoNove', [0], event('Stretch your own dough', '15:00-17:00', 'Aprons provided. You eat what you make.')],
    ['casaColibri', [1], event('Lotería night', '19:00-21:00', 'Winners eat churros free.')],
    ['sushiKaze', [2], event('Hand roll class', '18:00-19:30', 'Eight seats at the counter.')],
    ['nightOwl', [3], event('Noodles and trivia', '20:00-22:00', 'Teams of up to six.')],
    ['nightOwl', [6], event('Records until two', '22:00-02:00', 'Bring an album and we’ll play a side.')],
    ['sushiKaze', [5], news('The weekend’s fish is in', '', 'Albacore, spot prawns and the first sea urchin.')],
];

/** With how many days after seeding each falls. */
export const ONE_OFF_POSTS: [KnownPlace, number, DemoPost][] = [
    ['nightOwl', 0, news('The back room is open', '', 'It seats fourteen. Message us to hold it for your group.')],
    ['fornoNove', 0, event('Meet the cheesemaker', '16:00-19:00', 'Mozzarella pulled at your table.')],
    ['casaColibri', 9, event('Our tenth birthday', '18:00-23:00', 'A band on the patio, and cake at nine.')],
];

/** A special and an event for each kind of kitchen. */
export const KITCHEN_POSTS = new Map<Kitchen, [DemoPost, DemoPost]>([
    [KITCHENS.ramen, [special('Bowl and a beer for $15'), event('Spiciest bowl contest', '20:00-21:30')]],
    [KITCHENS.mexican, [special('Free guacamole for four'), event('Salsa lessons', '20:00-22:00')]],
    [KITCHENS.pizza, [special('$3 slices', '16:00-21:00'), event('Pizza and board games', '18:00-21:30')]],
    [KITCHENS.italian, [special('Lasagne for two'), event('Wines of Sicily', '18:30-20:30')]],
    [KITCHENS.vegan, [special('Market bowl for $10'), event('Pickling workshop', '17:30-19:00')]],
    [KITCHENS.sushi, [special('Two rolls for one', '17:30-20:00'), event('Sake tasting', '19:00-21:00')]],
    [KITCHENS.lebanese, [special('Mezze for the table'), event('Oud and drums, live', '20:00-22:00')]],
    [KITCHENS.diner, [special('Pancakes all day'), event('Pie bake-off', '13:00-15:00')]],
    [KITCHENS.burger, [special('Burger and shake for $12'), event('The big game on the big screen', '18:00')]],
    [KITCHENS.cafe, [special('Second pastry free'), event('Coffee cupping', '10:00-11:00')]],
    [KITCHENS.chinese, [special('Dumplings, ten for $8'), event('Fold your own dumplings', '18:00-19:30')]],
    [KITCHENS.indian, [special('Thali night', '17:30-22:00'), event('Chaat pop-up', '18:00-21:00')]],
    [KITCHENS.thai, [special('Any curry for $11'), event('Night market menu', '18:00-22:00')]],
    [KITCHENS.seafood, [special('$1 oysters', '17:00-19:30'), event('Crab boil', '18:00-21:00')]],
    [KITCHENS.steak, [special('Ribs until they’re gone', '17:00'), event('Bluegrass on the porch', '19:00-22:00')]],
    [KITCHENS.pub, [special('Wings at half price', '18:00-22:00'), event('Pub quiz', '20:00-22:00')]],
]);

export const EVENT_NOTES = ['Free. Just turn up.', 'Bring your whole table.', 'Come early for a seat.', 'All welcome.'];
