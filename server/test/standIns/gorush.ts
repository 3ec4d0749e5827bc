import express from 'express';
import {sumBy} from 'es-toolkit';

const PLATFORMS = {1: 'ios', 2: 'android'};
const UNINSTALLED = {ios: 'Unregistered', android: 'Requested entity was not found.'};

/** As deploy/gorush.yml has it. */
export const SAFE_CONFIG = {ios: true, android: true, production: true};

/** Answers as gorush's router/server.go does with `sync: true`, to phones that run a store's build. */
export function pretendGorush() {
    const relay = {config: {...SAFE_CONFIG}, uninstalled: new Set(), received: [], delivered: [], app: express()};

    function errorFor(platform, token) {
        if (platform === 'ios' && !relay.config.production) {
            return 'BadDeviceToken';
        }
        return relay.uninstalled.has(token) && UNINSTALLED[platform];
    }

    relay.app.post('/api/push', express.json(), ({body: {notifications}}, response) => {
        relay.received.push(...notifications);
        const taken = notifications.filter(({platform}) => relay.config[PLATFORMS[platform]]);
        const logs = [];
        for (const {tokens, platform, message} of taken) {
            for (const token of tokens) {
                const error = errorFor(PLATFORMS[platform], token);
                if (error) {
                    logs.push({type: 'failed-push', platform: PLATFORMS[platform], token, message, error});
                } else {
                    relay.delivered.push(token);
                }
            }
        }
        const counts = sumBy(taken, ({tokens, topic}) => tokens.length + (topic ? 1 : 0));
        response.json({counts, logs, success: 'ok'});
    });
    return relay;
}
