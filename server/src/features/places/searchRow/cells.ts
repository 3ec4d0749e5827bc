import type {Box, Point} from '@sevenish/contract';

/** How many cells go round the equator in each grid, from cells of about 1 km to a quarter of the globe. */
const GRIDS = [32_768, 8_192, 2_048, 512, 128, 32, 4];
const MAX_COVERING_CELLS = 36;

const step = (degrees: number, grid: number) => Math.floor(((degrees + 180) / 360) * grid);
const cellId = (grid: number, column: number, row: number) => grid * grid + (column % grid) * grid + row;

/** The cell that holds a point, in each grid. */
export function cellsAt({lat, lng}: Point): number[] {
    return GRIDS.map(grid => cellId(grid, step(lng, grid), step(lat, grid)));
}

/** The finest cells of which a few cover the box. */
export function cellsCovering(box: Box, level = 0): number[] {
    const [west, south, east, north] = box;
    const grid = GRIDS[level]!;
    const [firstColumn, lastColumn] = [step(west, grid), step(east, grid) + (west > east ? grid : 0)];
    const [firstRow, lastRow] = [step(south, grid), step(north, grid)];
    if ((lastColumn - firstColumn + 1) * (lastRow - firstRow + 1) > MAX_COVERING_CELLS && level < GRIDS.length - 1) {
        return cellsCovering(box, level + 1);
    }
    const cells = [];
    for (let column = firstColumn; column <= lastColumn; column++) {
        for (let row = firstRow; row <= lastRow; row++) {
            cells.push(cellId(grid, column, row));
        }
    }
    return cells;
}
