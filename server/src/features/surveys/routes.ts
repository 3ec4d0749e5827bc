import type {Handlers} from '../../platform/http/endpoints';
import {answerSurvey, getSurvey} from './answerService';

export const handlers: Partial<Handlers> = {getSurvey, answerSurvey};
