import {clamp} from 'es-toolkit';
import {DateTime} from 'luxon';
import {changeRatings} from '../../../server/src/features/ratings/ratingQueries';
import {replyToRating} from '../../../server/src/features/ratings/replyService';
import {insertRows} from '../../../server/src/platform/database/bulkRows';
import type {Demo} from '../Demo';
import {createDice} from '../dice';
import {ALDERPORT} from '../geography';

const LINES_BY_STARS = [
    ['Waited fifty minutes and it came out cold.', 'Got the order wrong twice.', 'Not for me, sorry.'],
    ['Too loud to hear each other.', 'Small portions for the price.', 'Nice room, forgettable food.'],
    ['Does the job on a weeknight.', 'Good food, slow kitchen.', 'Fine, but I wouldn’t cross town for it.', ''],
    [
        'They found room for seven of us without a booking.',
        'Quick, warm and fairly priced.',
        'Go before seven or expect a line.',
        'Happy to split the bill five ways.',
        'Plenty for the vegetarians at our table.',
        'Ask what isn’t on the menu.',
        '',
    ],
    [
        'Our new regular. Everything was right.',
        'Still thinking about it three days later.',
        'The staff remembered us from last time.',
        'Took my parents and they want to move here.',
        'Worth every minute of the wait 🙌',
        'Get the big table at the back if you can.',
        'The one place our whole group agrees on.',
        '',
    ],
];

export async function seedRatings({context, cast, places, known}: Demo): Promise<void> {
    const dice = createDice(11);
    const now = DateTime.fromJSDate(context.clock.now());
    const regulars = new Map([
        [known.fornoNove, [cast.alex, cast.mara]],
        [known.greenhouse, [cast.alex]],
        [known.sushiKaze, [cast.alex, cast.jonah]],
        [known.nightOwl, [cast.mara, cast.jonah]],
    ]);
    const rated = places.filter(place => place.town === ALDERPORT);
    const ratings = rated.flatMap(place => {
        const isKnown = Object.values(known).includes(place);
        const crowd = isKnown ? dice.between(35, 55) : Math.max(0, dice.between(-3, 30));
        const tenthsOfStars = dice.between(isKnown ? 44 : 32, 48);
        const raters = [...(regulars.get(place) ?? []), ...dice.shuffle(cast.neighbours).slice(0, crowd)];
        const firstLine = dice.between(0, 20);
        return raters.map((person, turn) => {
            const stars = dice.chance(6)
                ? dice.between(1, 4)
                : clamp(Math.round((tenthsOfStars + dice.between(-9, 9)) / 10), 1, 5);
            const lines = LINES_BY_STARS[stars - 1]!;
            const createdAt = now.minus({days: 1 + 3 * turn, hours: dice.between(0, 60)}).toISO();
            const text = lines[(firstLine + turn) % lines.length];
            return {restaurantId: place.id, userId: person.id, stars, text, createdAt, updatedAt: createdAt};
        });
    });
    const ids = rated.map(place => place.id);
    await context.db.transaction(trx => changeRatings(trx, ids, () => insertRows(trx, 'ratings', ratings)));
    const maras = await context.db('ratings').where({restaurantId: known.nightOwl.id, userId: cast.mara.id}).first();
    const text = 'Thank you, Mara. The long table is yours whenever you bring the crowd.';
    await replyToRating(context, cast.owner, {restaurantId: known.nightOwl.id, ratingId: maras!.id, text});
}
