const METERS_PER_MILE = 1609.344;
const FEET_PER_MILE = 5280;

/** Feet to the nearest ten under a tenth of a mile, and otherwise miles to one decimal. */
export function formatDistance(meters: number): string {
    const miles = meters / METERS_PER_MILE;
    return miles < 0.1 ? `${Math.round((miles * FEET_PER_MILE) / 10) * 10} ft` : `${miles.toFixed(1)} mi`;
}
