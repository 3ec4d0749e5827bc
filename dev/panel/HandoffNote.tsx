import type {Handoff} from '../phone/device';

const HANDOFF_TITLES: Record<Handoff['kind'], string> = {
    share: 'Shared',
    download: 'Shared a file',
    link: 'Opened a link',
    directions: 'Directions',
    settings: 'Opened the phone’s settings',
};

export default function HandoffNote({kind, text, url}: Handoff) {
    return (
        <span>
            <b>{HANDOFF_TITLES[kind]}</b>
            {text !== url && <small>{text}</small>}
            {url && (
                <a href={url} target="_blank" rel="noreferrer" download={kind === 'download' && text}>
                    {kind === 'download' ? 'Save' : url}
                </a>
            )}
        </span>
    );
}
