export type PanelStop = 'low' | 'middle' | 'high';

/** How far below the top of the screen the panel's edge rests at each stop. */
export type PanelTops = Record<PanelStop, number>;

const MIDDLE_SHARE = 0.5;
/** A flick counts as the distance that it would cover in this many seconds. */
const COAST_SECONDS = 0.2;

export function panelTops(screenHeight: number, controlsHeight: number, headerHeight: number): PanelTops {
    const low = Math.max(controlsHeight, screenHeight - headerHeight);
    const middle = Math.min(low, Math.max(controlsHeight, Math.round(screenHeight * MIDDLE_SHARE)));
    return {high: controlsHeight, middle, low};
}

export function stopAfterDrag(tops: PanelTops, top: number, velocity: number): PanelStop {
    'worklet';
    const aim = top + velocity * COAST_SECONDS;
    if (aim < (tops.high + tops.middle) / 2) {
        return 'high';
    }
    return aim > (tops.middle + tops.low) / 2 ? 'low' : 'middle';
}
