import type {PersonalData} from '../../platform/feature';
import {getMailSettings} from './settingsService';

export const personalData: PersonalData = {
    tables: ['mail_recipients', 'sent_mails'],
    async export(context, userId) {
        const mailSettings = await getMailSettings(context, {id: userId});
        const mailsOfTheLastDay = await context
            .db('sentMails')
            .where({userId})
            .orderBy('sentAt')
            .select('link', 'sentAt');
        return {sections: {mailSettings, mailsOfTheLastDay}};
    },
};
