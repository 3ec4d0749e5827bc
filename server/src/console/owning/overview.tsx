import {browserPathOf, PERK_TIERS, TIER_LABELS, TIERS} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {CONSOLE_PATH} from '../../platform/http/addresses';
import {Count, describeAverage, TierChip} from '../parts/labels';
import {Row} from '../parts/lists';
import {Screen} from '../parts/Screen';
import type {OwnerRequestContext} from '../requestContext';
import {sectionLinks} from './menu';
import {WhatTierAdds} from './tiers';

export async function overview(requestContext: OwnerRequestContext): Promise<ReactElement> {
    const {place, actor} = requestContext;
    const nextTier = TIERS[TIERS.indexOf(place.tier) + 1];
    const rating = describeAverage(place);
    const lead = (
        <>
            <TierChip tier={place.tier} /> {compact([place.address, rating]).join(' · ')}
        </>
    );
    return (
        <Screen
            title={place.name}
            lead={lead}
            action={
                place.status === 'live'
                    ? {href: browserPathOf('place', place.id), label: 'View public page'}
                    : undefined
            }
            back={actor.placeCount > 1 ? {href: CONSOLE_PATH, label: 'Your places'} : undefined}>
            <ul className="rows">
                {(await sectionLinks(requestContext)).map(({href, label, about, icon, count, locked, perk}) => (
                    <Row key={href} href={href} title={label} subtitle={about} icon={icon}>
                        <Count value={count} meaning={perk === 'messages' ? 'unread' : 'waiting'} />
                        {locked && perk && <span className="chip">{TIER_LABELS[PERK_TIERS[perk]]}</span>}
                    </Row>
                ))}
            </ul>
            {nextTier && (
                <p className="notice tier">
                    <WhatTierAdds tier={nextTier} />
                </p>
            )}
        </Screen>
    );
}
