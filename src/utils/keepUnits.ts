/** Joins each number to its unit with a no-break space, so that "10 AM" or "0.8 mi" is never split over two lines. */
export function keepUnits(text: string): string {
    return text.replace(/(\d) (AM|PM|ft|mi|km|m)\b/g, '$1\u00A0$2');
}
