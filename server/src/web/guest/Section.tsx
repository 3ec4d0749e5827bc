import type {ReactElement, ReactNode} from 'react';

interface Props {
    id: string;
    title: string;
    children: ReactNode;
}

export function Section({id, title, children}: Props): ReactElement {
    return (
        <section id={id} aria-labelledby={`${id}-title`}>
            <h2 id={`${id}-title`} className="strip">
                {title}
            </h2>
            {children}
        </section>
    );
}
