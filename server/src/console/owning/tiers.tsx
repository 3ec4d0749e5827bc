import {mdiLockOutline} from '@mdi/js';
import {PERK_TIERS, TIER_LABELS, type Perk, type Tier} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {ownerPath} from '../../platform/http/addresses';
import {operatorOf} from '../../platform/operator';
import {useFrame} from '../parts/frame';
import {Empty} from '../parts/lists';
import {Screen} from '../parts/Screen';
import type {OwnerRequestContext} from '../requestContext';
import {backToPlace, SECTIONS} from './menu';

const PERK_WORDS: Record<Perk, string> = {
    headerPhotos: 'your own header photos',
    contactDetails: 'your phone number and social links',
    menu: 'your menu',
    posts: 'specials and events in Happening',
    camera: 'a live camera',
    survey: 'a survey',
    messages: 'messages from guests',
};

const IN_A_LIST = new Intl.ListFormat('en-US');

export function WhatTierAdds({tier}: {tier: Tier}): ReactElement {
    const {email} = operatorOf(useFrame().requestContext.context);
    const perks = (Object.keys(PERK_WORDS) as Perk[]).filter(perk => PERK_TIERS[perk] === tier);
    return (
        <>
            <strong>{TIER_LABELS[tier]}</strong> adds {IN_A_LIST.format(perks.map(perk => PERK_WORDS[perk]))}. To change
            your tier, write to <a href={`mailto:${email}`}>{email}</a>.
        </>
    );
}

export function lockedPage({place, exchange}: OwnerRequestContext): ReactElement {
    const path = exchange.request.path.toLowerCase();
    const section = SECTIONS.find(candidate => path.startsWith(ownerPath(place, candidate.path)));
    const tier = section?.perk ? PERK_TIERS[section.perk] : 'premium';
    return (
        <Screen title={section?.label ?? place.name} back={backToPlace(place)}>
            <Empty icon={mdiLockOutline} title={`This comes with ${TIER_LABELS[tier]}`}>
                <WhatTierAdds tier={tier} />
            </Empty>
        </Screen>
    );
}
