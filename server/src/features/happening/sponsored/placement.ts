const ENTRIES_PER_CARD = 5;
const ENTRIES_BEFORE_FIRST_CARD = 2;

export interface DueCard {
    kind: 'sponsored';
    id: string;
    restaurantId: string;
    headline: string;
}

/** How many entries and sponsored cards the earlier pages held. */
export interface Progress {
    entries: number;
    cards: number;
}

/**
 * SQL for the next `:cardCount` cards after the first `:cards`. The area and the date are columns of the outer query.
 * Nothing about the viewer is passed in, and none may be.
 */
export function dueCards(areaId: string, date: string): string {
    // The order changes daily, so that no card keeps the first place.
    return `
        select to_json(fields) as fields, card, schedule
        from sponsored_cards as sponsored,
            lateral (select card, schedule from search_rows where id = restaurant_id and not closed_for_good offset 0) as live,
            lateral (select 'sponsored' as kind, sponsored.id, restaurant_id as "restaurantId", headline) as fields
        where area_id = ${areaId} and end_date >= ${date} and start_date <= ${date} and not hidden
        order by md5(concat(sponsored.id, ${date})) offset :cards limit :cardCount`;
}

export function roomForCards(pageSize: number): number {
    return Math.ceil(pageSize / ENTRIES_PER_CARD) + 1;
}

/**
 * Puts cards among entries: the first near the top however short the feed, and the nth after entry 5n. So a feed never
 * has more than one card for five entries, wherever it is cut into pages.
 */
export function weave<Entry, Card>(
    entries: readonly Entry[],
    cards: readonly Card[],
    before: Progress,
    feedEnds: boolean,
): (Entry | Card)[] {
    const woven: (Entry | Card)[] = [...entries];
    const total = before.entries + entries.length;
    for (const [index, card] of cards.entries()) {
        const nth = before.cards + index + 1;
        const follows =
            nth === 1 ? Math.min(ENTRIES_BEFORE_FIRST_CARD, feedEnds ? total : Infinity) : nth * ENTRIES_PER_CARD;
        // A card that was booked between two pages may have missed its place.
        if (follows < before.entries || follows > total) {
            break;
        }
        woven.splice(follows - before.entries + index, 0, card);
    }
    return woven;
}
