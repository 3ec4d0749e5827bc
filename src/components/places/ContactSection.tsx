import {callLink, describeLink, isWebAddress, whereaboutsOf, type Place} from '@sevenish/contract';
import {compact, uniq} from 'es-toolkit';
import {useOpenAddress} from '../../hooks/links/useOpenAddress';
import {useDirections, useMapsLookUp} from '../../hooks/places/useDirections';
import LinkRow from '../LinkRow';
import MenuRow from '../MenuRow';
import Row from '../Row';
import SectionHeader from '../SectionHeader';

interface Props {
    place: Place;
}

const MOST_OTHER_NAMES = 3;

export default function ContactSection({place}: Props) {
    const {address, contactPhone, website, socials = [], otherNames = []} = place;
    const openDirections = useDirections();
    const lookUp = useMapsLookUp();
    const open = useOpenAddress();
    const links = uniq(compact([website, ...socials]));
    return (
        <>
            <SectionHeader title={contactPhone || links.length > 0 ? 'Address and contact' : 'Address'} />
            <MenuRow
                icon="map-marker-outline"
                title={address ?? 'No street address listed'}
                subtitle={whereaboutsOf(place)}
                accessory="directions"
                onPress={() => openDirections(place)}
            />
            {contactPhone ? (
                <MenuRow
                    icon="phone-outline"
                    title={`Call ${contactPhone}`}
                    accessory={null}
                    onPress={() => open(callLink(contactPhone))}
                />
            ) : null}
            {links.filter(isWebAddress).map(url => (
                <LinkRow key={url} address={url} {...describeLink(url)} />
            ))}
            {!contactPhone && !website && (
                <MenuRow
                    icon="map-search-outline"
                    title="Look up in Maps"
                    subtitle="For a phone number or website"
                    accessory="open-in-new"
                    onPress={() => lookUp(place)}
                />
            )}
            {otherNames.length > 0 && (
                <Row icon="tag-outline" title={`Also called ${otherNames.slice(0, MOST_OTHER_NAMES).join(', ')}`} />
            )}
        </>
    );
}
