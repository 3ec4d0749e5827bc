import type {Box, Point} from '@sevenish/contract';

/** How many cells go round the equator in each grid, finest first: cells of about 1 km up to 1,250 km. */
const GRIDS = [32_768, 8_192, 2_048, 512, 128, 32];
const MAX_COVERING_CELLS = 30;

const step = (degrees: number, grid: number) => Math.floor(((degrees + 180) / 360) * grid);
const cellId = (grid: number, column: number, row: number) => grid * grid + (column % grid) * grid + row;

/** The cell that holds a point, in each grid. */
export function cellsAt({lat, lng}: Point): number[] {
    return GRIDS.map(grid => cellId(grid, step(lng, grid), step(lat, grid)));
}

/** The finest cells of which a few cover the box. Undefined for a box so large that cells would narrow nothing. */
export function cellsCovering(box: Box): number[] | undefined {
    const [west, south, east, north] = box;
    for (const grid of GRIDS) {
        const [firstColumn, firstRow] = [step(west, grid), step(south, grid)];
        const columns = step(east, grid) + (west > east ? grid : 0) - firstColumn + 1;
        const length = columns * (step(north, grid) - firstRow + 1);
        if (length <= MAX_COVERING_CELLS) {
            return Array.from({length}, (_, index) =>
                cellId(grid, firstColumn + (index % columns), firstRow + Math.floor(index / columns)),
            );
        }
    }
    return undefined;
}
