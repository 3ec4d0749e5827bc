import type {SurveyQuestion} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface SurveyRow {
    id: string;
    restaurantId: string;
    questions: SurveyQuestion[];
    createdAt: string;
    retiredAt: string | null;
}

interface SurveyResponseRow {
    id: string;
    surveyId: string;
    userId: string;
    answers: number[];
    createdAt: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        surveys: Table<SurveyRow, {questions: string}>;
        surveyResponses: Table<SurveyResponseRow, {answers: string}>;
    }
}
