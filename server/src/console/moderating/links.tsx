import type {ReactElement} from 'react';

interface Props {
    id?: string | null;
    name?: string | null;
}

export function PlaceLink({id, name}: Props): ReactElement | null {
    return id ? <a href={`/console/places/${id}`}>{name}</a> : null;
}

export function AccountLink({id, name}: Props): ReactElement | null {
    return id ? <a href={`/console/accounts/${id}`}>{name}</a> : null;
}
