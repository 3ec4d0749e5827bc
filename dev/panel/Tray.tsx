import type {ReactNode} from 'react';

interface Props<T> {
    title: string;
    empty: string;
    /** Oldest first. */
    items: T[];
    children(item: T): ReactNode;
}

/** Things that have arrived, with the newest on top. */
export default function Tray<T>({title, empty, items, children}: Props<T>) {
    return (
        <section aria-label={title}>
            <h2>
                {title} {items.length > 0 && <span className="chip">{items.length}</span>}
            </h2>
            {items.length === 0 ? (
                <p className="muted">{empty}</p>
            ) : (
                <ul className="tray" tabIndex={0}>
                    {items.map((item, index) => <li key={index}>{children(item)}</li>).reverse()}
                </ul>
            )}
        </section>
    );
}
