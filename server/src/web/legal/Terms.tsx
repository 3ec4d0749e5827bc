import {ACCOUNT_PAGES, MINIMUM_AGE} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {Operator} from '../../platform/operator';
import {LegalPage} from './LegalPage';

export function Terms({operator}: {operator: Operator}): ReactElement {
    return (
        <LegalPage title="Terms of use" operator={operator}>
            <p>
                Sevenish helps you and your friends find a restaurant and agree on it. It is free to use. By making an
                account you agree to these terms with {operator.name} (“we”). The{' '}
                <a href={ACCOUNT_PAGES.privacy}>privacy page</a> says what we store.
            </p>

            <h2>Your account</h2>
            <p>
                You must be {MINIMUM_AGE} or older and give your true date of birth. An account is for one person.
                Whoever can read your e-mail can sign in as you, so keep it safe. You can delete your account at any
                time.
            </p>

            <h2>What isn’t allowed</h2>
            <p>We don’t tolerate objectionable content or abuse. Don’t use Sevenish to:</p>
            <ul>
                <li>harass, threaten or impersonate anyone;</li>
                <li>post anything hateful, sexual, violent or unlawful;</li>
                <li>share someone’s private details, or a photo that you have no right to share;</li>
                <li>send spam, sell ratings, or rate a place that you own or haven’t been to;</li>
                <li>claim a restaurant that you don’t represent;</li>
                <li>overload the service, or get round its limits or someone’s block.</li>
            </ul>

            <h2>Moderation</h2>
            <p>
                Diners’ photos and added places are reviewed before they appear, and a filter holds some text for
                review. You can report content where you see it, and block anyone. We may hide content or suspend an
                account that breaks these terms. If you think we got it wrong, write to us.
            </p>

            <h2>What you share</h2>
            <p>
                Your ratings, photos and messages stay yours. You allow us to store them, resize them and show them in
                Sevenish until you remove them or delete your account. Approved photos also show on a place’s public
                page and in previews of its link, which other apps may keep. The details of a place that you add stay in
                Sevenish afterwards, without your name.
            </p>

            <h2>Restaurants</h2>
            <p>
                Hours, prices, menus and other details come from owners, diners and open data, including{' '}
                <a href="https://www.openstreetmap.org/copyright">OpenStreetMap</a> and{' '}
                <a href="https://docs.overturemaps.org/attribution/">Overture Maps</a>. They can be wrong or out of
                date. Ask the restaurant about anything that matters, above all allergies and access. Featured places
                and sponsored cards are promoted, and are always labelled.
            </p>

            <h2>The service</h2>
            <p>
                We offer Sevenish as it is, and may change or end it. As far as the law allows, we aren’t liable for
                what restaurants or other people do, or for times when the service is down. Nothing here takes away
                rights that the law gives you.
            </p>
        </LegalPage>
    );
}
