import type {Feature} from '../../feature';
import {sendPush} from './pushes';
import {pushTokenData, setPushToken} from './pushTokens';

export const notifications: Feature = {handlers: {setPushToken}, jobs: [sendPush], personalData: pushTokenData};
