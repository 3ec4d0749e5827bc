import type {Feature} from '../../platform/feature';
import {sendPush} from './pushService';
import {pushTokenData, setPushToken} from './pushTokenService';

export const notifications: Feature = {handlers: {setPushToken}, jobs: [sendPush], personalData: pushTokenData};
