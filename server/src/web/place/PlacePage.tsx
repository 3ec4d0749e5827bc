import {mdiCalendarAlert, mdiCheck, mdiCircleHalfFull, mdiClose, mdiDirections} from '@mdi/js';
import {ACCOUNT_PAGES, directionsTo, goodToKnow, hoursWarnings, placeLink, type Place} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {Icon} from '../../platform/html/Icon';
import {Brand, Document} from '../../platform/html/Page';
import {Credits} from '../Credits';
import {Section} from '../guest/Section';
import {StoreLinks} from '../StoreLinks';
import {Contact} from './Contact';
import {Heading} from './Heading';
import {Hours} from './Hours';

const MARKS = {yes: mdiCheck, partly: mdiCircleHalfFull, no: mdiClose};

function Photos({place: {name, photos}}: {place: Place}): ReactElement | false {
    return (
        photos.length > 0 && (
            <ul className="photos" aria-label="Photos">
                {photos.map(({id, url, mediumUrl}, index) => (
                    <li key={id}>
                        <a href={url}>
                            <img
                                src={mediumUrl}
                                alt={`${name}, ${index + 1} of ${photos.length}`}
                                loading={index === 0 ? 'eager' : 'lazy'}
                            />
                        </a>
                    </li>
                ))}
            </ul>
        )
    );
}

function Facts({place}: {place: Place}): ReactElement | false {
    const facts = goodToKnow(place);
    return (
        facts.length > 0 && (
            <Section id="known" title="Good to know">
                <ul className="facts">
                    {facts.map(({fact, label, verdict}) => (
                        <li key={fact} className={verdict}>
                            <Icon path={MARKS[verdict]} />
                            {label}
                        </li>
                    ))}
                </ul>
            </Section>
        )
    );
}

/** Anyone can open it, so it has nobody's name or words: no reviews, captions, replies or posts. */
export function PlacePage({place, now}: {place: Place; now: Date}): ReactElement {
    const warnings = hoursWarnings(place, now);
    const {web, apple, geo} = directionsTo(place);
    return (
        <Document title={place.name} styles={['place.css']} scripts={['place.js']}>
            <header className="column">
                <Brand />
            </header>
            <main className="column">
                <Photos place={place} />
                <Heading place={place} now={now} />
                <p className="actions">
                    <a
                        id="directions"
                        className="button"
                        href={web}
                        data-apple={apple}
                        data-android={geo}
                        rel="noreferrer">
                        <Icon path={mdiDirections} />
                        Directions
                    </a>
                    <a className="button quiet" href={placeLink(place.id)}>
                        Open in the app
                    </a>
                </p>
                {warnings.length > 0 && (
                    <p className="notice">
                        <Icon path={mdiCalendarAlert} />
                        {warnings.join('\n')}
                    </p>
                )}
                <Facts place={place} />
                <Hours place={place} now={now} />
                <Contact place={place} />
                <section className="pitch">
                    <h2>Going with friends?</h2>
                    <p>
                        Sevenish finds what’s open, and lets everyone vote on where to eat. It’s free, with no trackers.
                    </p>
                    <StoreLinks />
                </section>
            </main>
            <footer className="column">
                <Credits places={[place]} />
                <p>
                    <a href={ACCOUNT_PAGES.privacy}>Privacy and contact</a>
                </p>
            </footer>
        </Document>
    );
}
