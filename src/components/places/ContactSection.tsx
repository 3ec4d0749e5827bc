import type {Place} from '@sevenish/contract';
import {describeLink} from '../../entities/socialLinks';
import {useOpenAddress} from '../../hooks/links/useOpenAddress';
import {useDirections} from '../../hooks/places/useDirections';
import LinkRow from '../LinkRow';
import MenuRow from '../MenuRow';
import SectionHeader from '../SectionHeader';

interface Props {
    place: Place;
}

export default function ContactSection({place}: Props) {
    const {address, areaName, contactPhone, socials = []} = place;
    const openDirections = useDirections();
    const open = useOpenAddress();
    return (
        <>
            <SectionHeader title={contactPhone || socials.length > 0 ? 'Address and contact' : 'Address'} />
            <MenuRow
                icon="map-marker-outline"
                title={address ?? 'No street address listed'}
                subtitle={areaName && !address?.includes(areaName) ? areaName : undefined}
                accessory="directions"
                onPress={() => openDirections(place)}
            />
            {contactPhone ? (
                <MenuRow
                    icon="phone-outline"
                    title={`Call ${contactPhone}`}
                    accessory={null}
                    onPress={() => open(`tel:${contactPhone.replace(/[^\d+]/g, '')}`)}
                />
            ) : null}
            {socials.map(url => (
                <LinkRow key={url} address={url} {...describeLink(url)} />
            ))}
        </>
    );
}
