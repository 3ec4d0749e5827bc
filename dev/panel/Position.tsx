import type {Point} from '@sevenish/contract';
import {useFeed} from './useFeed';

interface Props {
    position: Point | null;
    onMove(position: Point | null): void;
}

const COORDINATES = String.raw`\s*-?[0-8]?\d(\.\d+)?\s*,\s*-?(1[0-7]|\d)?\d(\.\d+)?\s*`;

const toText = (point: Point | null) => (point ? `${point.lat}, ${point.lng}` : '');

function toPoint(text: string): Point | null {
    const [lat, lng] = text.split(',').map(Number);
    return lat === undefined || lng === undefined ? null : {lat, lng};
}

export default function Position({position, onMove}: Props) {
    const landmarks = useFeed('landmarks') ?? [];
    const here = toText(position);
    return (
        <>
            <label>
                Position
                <select value={here} onChange={({target}) => onMove(toPoint(target.value))}>
                    {landmarks.map(landmark => (
                        <option key={landmark.name} value={toText(landmark)}>
                            {landmark.name}
                        </option>
                    ))}
                    {position && !landmarks.map(toText).includes(here) && <option value={here}>Elsewhere</option>}
                    <option value="">No fix</option>
                </select>
            </label>
            <form key={here} action={form => onMove(toPoint(String(form.get('coordinates'))))}>
                <label>
                    Latitude, longitude
                    <input
                        name="coordinates"
                        required
                        pattern={COORDINATES}
                        title="Like 40.68, -73.97"
                        defaultValue={here}
                    />
                </label>
                <button className="quiet">Move</button>
            </form>
        </>
    );
}
