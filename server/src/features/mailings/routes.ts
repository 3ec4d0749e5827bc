import type {Handlers} from '../../platform/http/endpoints';
import {getMailSettings, updateMailSettings} from './settingsService';

export const handlers: Partial<Handlers> = {getMailSettings, updateMailSettings};
