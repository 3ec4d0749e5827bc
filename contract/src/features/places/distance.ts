const METERS_PER_MILE = 1609.344;
const FEET_PER_MILE = 5280;

const toTens = (value: number) => Math.round(value / 10) * 10;
// Intl is too slow on a phone to call for every row. No distance is long enough to need a second comma.
const toTenths = (value: number) => value.toFixed(1).replace(/\B(?=\d{3}\.)/, ',');

/** Tens of feet under a tenth of a mile, or tens of metres under a kilometre. Beyond that, one decimal. */
export function formatDistance(meters: number, {metric = false} = {}): string {
    if (metric) {
        return toTens(meters) < 1000 ? `${toTens(meters)} m` : `${toTenths(meters / 1000)} km`;
    }
    const miles = meters / METERS_PER_MILE;
    return miles < 0.1 ? `${toTens(miles * FEET_PER_MILE)} ft` : `${toTenths(miles)} mi`;
}
