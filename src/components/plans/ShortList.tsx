import {useState, type ReactElement} from 'react';
import MenuRow from '../MenuRow';

interface Props<T> {
    items: readonly T[];
    /** How many show until all are asked for. */
    length: number;
    /** Completes "Show all 14 …". */
    noun: string;
    children(item: T): ReactElement;
}

/** Keeps a list that shares its screen from pushing the rest out of reach. */
export default function ShortList<T>({items, length, noun, children}: Props<T>) {
    const [expanded, setExpanded] = useState(false);
    // A row that reveals only one more would save no room.
    const whole = expanded || items.length <= length + 1;
    return (
        <>
            {(whole ? items : items.slice(0, length)).map(item => children(item))}
            {!whole && (
                <MenuRow
                    title={`Show all ${items.length} ${noun}`}
                    accessory="chevron-down"
                    onPress={() => setExpanded(true)}
                />
            )}
        </>
    );
}
