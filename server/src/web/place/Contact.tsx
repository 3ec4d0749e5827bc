import {mdiBookOpenOutline, mdiMapMarkerOutline, mdiPhoneOutline} from '@mdi/js';
import {callLink, describeLink, isWebAddress, whereaboutsOf, type Place} from '@sevenish/contract';
import {compact, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {mapLink} from '../../platform/html/mapLink';
import {Section} from '../guest/Section';
import {iconPath} from '../iconPath';
import {Line} from './Line';

/** Fields that the place's tier doesn't allow have already been removed. */
export function Contact({place}: {place: Place}): ReactElement {
    const {address, contactPhone, website, socials = [], menuUrl} = place;
    const links = uniq(compact([website, ...socials])).filter(isWebAddress);
    return (
        <Section id="contact" title={contactPhone || links.length > 0 ? 'Address and contact' : 'Address'}>
            <Line
                icon={mdiMapMarkerOutline}
                title={address ?? 'See it on the map'}
                subtitle={whereaboutsOf(place)}
                href={mapLink(place)}
            />
            {contactPhone && (
                <Line icon={mdiPhoneOutline} title={`Call ${contactPhone}`} href={callLink(contactPhone)} />
            )}
            {menuUrl && <Line icon={mdiBookOpenOutline} title="Menu" href={menuUrl} />}
            {links.map(url => {
                const {icon, ...words} = describeLink(url);
                return <Line key={url} {...words} icon={iconPath(icon)} href={url} />;
            })}
        </Section>
    );
}
