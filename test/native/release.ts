// What a store build needs and a clone doesn't have. `npm run check:native -- --release` adds these checks.
import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {difference} from 'es-toolkit';
import {assertNone, readText} from './project';

const ARTWORK_MODULE = 'src/components/auth/providerArtwork.ts';
const ARTWORK = {
    apple: 'the white logo for Sign in with Apple, from Apple Design Resources',
    google: "the colour G, from Google's sign-in branding guidelines",
};
const NOT_PUBLIC = /^[^.]*$|^[\d.]+$|\.(example|internal|invalid|local|localhost|test)$|(^|\.)example\.(com|net|org)$/;

function checkArtwork(): string[] {
    const steps = Object.entries(ARTWORK).flatMap(([provider, artwork]) => {
        const path = `assets/signIn/${provider}.png`;
        const isShown = new RegExp(`^\\s*${provider}: require\\('[./]+${path}'\\)`, 'm').test(readText(ARTWORK_MODULE));
        return [
            ...(existsSync(path) ? [] : [`Save ${artwork}, as ${path}.`]),
            ...(isShown ? [] : [`In ${ARTWORK_MODULE}, set ${provider} to require('../../../${path}').`]),
        ];
    });
    assert.ok(steps.length === 0, steps.join('\n'));
    return [];
}

function checkSettings(): string[] {
    const file = process.env.ENVFILE || '.env';
    assert.ok(existsSync(file), `Copy .env.dist to ${file}, and set SERVER_URL to the production server.`);
    const settings = parseEnv(readText(file));
    const server = URL.parse(settings.SERVER_URL ?? '');
    assert.ok(
        server?.protocol === 'https:' && !NOT_PUBLIC.test(server.hostname),
        `In ${file}, set SERVER_URL to the production server's public https address.`,
    );
    assertNone(
        difference(Object.keys(settings), Object.keys(parseEnv(readText('.env.dist')))),
        `Anyone can read ${file} in the built app. Remove from it`,
    );
    return [server.href, ...(settings.GOOGLE_MAPS_API_KEY ? [] : ['No GOOGLE_MAPS_API_KEY: Android will have no map'])];
}

export const RELEASE_CHECKS = {'Release settings': checkSettings, 'Sign-in artwork': checkArtwork};
