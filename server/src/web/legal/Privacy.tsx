import {ACCOUNT_PAGES, DELETION_DAYS, MINIMUM_AGE, NEEDS_OUTLAST_REMOVAL_DAYS, NOTICE_DAYS} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {SESSION_IDLE_DAYS} from '../../features/accounts';
import type {Operator} from '../../platform/operator';
import {LegalPage} from './LegalPage';

const ACCOUNT = {
    'Your account': `Your e-mail address, date of birth and settings, and the id that Apple or Google gives you if you
        sign in with them. Other diners see only your name and profile photo. Someone who already knows your address
        can learn that it has an account by sending it a friend request.`,
    'Your phones': `When each one signed in, and its push token if it has one. A phone is signed out after
        ${SESSION_IDLE_DAYS} days without use.`,
    Notifications: `Your list of them, for ${NOTICE_DAYS} days, with whether you have seen each. Only you see it.`,
    'E-mail': `While the app is closed and no push can reach you, we e-mail invitations, a plan’s result and changes,
        and who has written to you, never what they wrote. Choose which in Settings, or stop them all with the
        Unsubscribe link in each. They load no pictures, and we don’t record whether you open one. For about a day we
        keep when each was sent and what about.`,
    'If you forward an e-mail': `Whoever has it can unsubscribe you. If it is about a plan, they can also see that plan
        and your answers, and change them, until a day after the meal. They get no chat, and nothing else of your
        account.`,
};

const PLACES = {
    'Ratings and photos': `Shown to others with your name, and your friends see your ratings first. Camera data,
        including where a photo was taken, is removed before it leaves your phone. Until a photo is approved, only you
        and the moderators see it. Afterwards anyone with its link can. A place’s public page shows its approved photos
        and average rating, with no names or reviews.`,
    'Saved places and lists': `Private, with their notes, unless you share a list or it is a crew’s. Its members then
        see each other’s names, what each added, and the notes. What you added stays if you leave a list, and is erased
        with your account. A list of yours that others added to then passes to one of them, and keeps its name.
        Moderators are shown only a list’s name or a note that someone reported.`,
    'Places that you import': `The file is read on your phone, where home addresses and dropped pins stay. To look for
        a business we get its name and address, and a map area of about a kilometre round it. We never keep the area.
        When you save, the name, the address and your note are kept in your list, also if we didn’t find the place.`,
    'Events in your calendar': `When you add a restaurant’s event, we keep its date until it has passed, to tell you if
        it changes. The restaurant isn’t told, and nothing else in your calendar leaves your phone.`,
};

const PEOPLE = {
    'Friends and blocks': `Kept for your own use, with your invite link and how often it was used. Anyone with that link
        sees your first name. Nobody is told that you blocked them.`,
    Messages: `Stored on our server, and not end-to-end encrypted. Moderators are shown only messages that someone
        reported. A restaurant that you write to sees your name. If it gets a new owner, they see nothing that you
        wrote before.`,
    Crews: `The name, members, chat and list. Only members see them, but a plan’s suggested title holds the crew’s name,
        and moderators see what is reported. Someone who joins later sees no earlier plan or message. If you delete your
        account, another member takes over a crew that you ran, and it keeps its name.`,
    Plans: `The title, note, places, times, members, answers and chat. Members see who is in the plan, who has voted,
        who is coming and the counts. If you delete your account, another member takes over a plan that you organised,
        without your title and note. The counts of a closed vote stay, and name nobody.`,
    'Guests in a plan': `Anyone with a plan’s guest link sees its title, places and times and the organiser’s first name
        and, once they join, its note and the counts. A guest reads the chat only from when the organiser lets them in,
        and then learns first names alone. A guest’s name, answers and messages are erased a day after the meal, but
        for a report’s copy of a message. If you ask to join through such a link in the app, the organiser sees your
        name and photo. Once you are in, what you wrote as a guest stays, as yours.`,
    'Your needs': `A diet, step-free access and a price limit stay on your phone until you apply them to a plan or a
        crew. The others then see what a place has or lacks, and never whose need it is or how many have needs. A
        small group may still guess. A plan’s are erased a day after the meal, or when it is cancelled or you leave it.
        A crew’s count in all its plans, until you withdraw them or leave. If you are removed they stay, so that nobody
        sees what went with you: in a plan until it erases them, and in a crew for ${NEEDS_OUTLAST_REMOVAL_DAYS} days.
        Saving your needs again erases them there. A guest’s are kept like any plan’s. The reason for a No is kept with
        the vote, and others see it as a live count, from which they may guess whose it is.`,
    'Past plans and suggestions': `A plan stays with its members after the meal, until they leave it. We note the last
        meal that we asked you to rate. When places are suggested to a group that you are in, your ratings and the crew’s
        list count, and none of your other lists. The part of town that you ask about isn’t kept.`,
};

const CONTRIBUTIONS = {
    'Surveys, claims and added places': `A restaurant sees its survey’s totals, and not who answered. Moderators see the
        places that you add, and the name, role and business address in a claim.`,
    'Suggested edits': `Moderators see each edit, your note and that it is yours. The place’s owner sees the edit alone.
        What an approved edit changed stays with the place.`,
    Reports: `Your reason and note, with a copy of what you reported, and which moderator decided it. The person
        reported isn’t told who you are.`,
    'Moderators’ decisions': `A log of what was decided about your account and what you sent in. It holds none of your
        words, and no longer points to you once your account is erased.`,
    'Unsent console forms': `If an owner or moderator sends a form after their session has ended, we keep it for about a
        day, and show it only to them.`,
};

const STORED = {
    'You and your phones': ACCOUNT,
    'Your places': PLACES,
    'Friends and plans': PEOPLE,
    'What you send in': CONTRIBUTIONS,
};

export function Privacy({operator, sendsPushes}: {operator: Operator; sendsPushes: boolean}): ReactElement {
    return (
        <LegalPage title="Privacy" operator={operator}>
            <p className="notice good">
                Sevenish has no ad trackers and no analytics, and it keeps no record of where you are.
            </p>

            <h2>Your location</h2>
            <p>
                Your exact position stays on your phone. To find places, the app sends us a map area rounded to about
                250 metres, which we neither store nor log. If you allow it, we remember your home area: a city’s name
                and bounds. Turning that off in Settings erases it. Sponsored cards depend on the area that you are
                looking at, never on who you are.
            </p>

            <h2>What we store, and who sees it</h2>
            {Object.entries(STORED).map(([heading, subjects]) => (
                <section key={heading}>
                    <h3 className="strip">{heading}</h3>
                    <dl>
                        {Object.entries(subjects).map(([subject, account]) => (
                            <div key={subject}>
                                <dt>{subject}</dt>
                                <dd>{account}</dd>
                            </div>
                        ))}
                    </dl>
                </section>
            ))}

            <h2>Logs and cookies</h2>
            <p>
                To limit abuse we count requests for about a day, under a keyed hash of your network address, e-mail
                address or account. Sevenish’s logs hold none of these. These web pages set only the cookies that
                signing in and voting need.
            </p>

            <h2>Other companies</h2>
            <ul>
                <li>
                    The map is Apple’s on iPhones and Google’s on Android. They learn which area you view, and Google’s
                    map also sends Google data about your device and how the map is used.
                </li>
                <li>If you sign in with Apple or Google, they learn that you use Sevenish.</li>
                <li>Our hosting and e-mail providers carry data for us.</li>
                <li>
                    {sendsPushes
                        ? 'If your app takes push notifications, they pass through Apple or Google, without the text of your messages.'
                        : 'We send no push notifications, so none passes through Apple or Google.'}
                </li>
                <li>
                    A menu, a social link or a live camera loads from its own site, which sees your network address.
                </li>
            </ul>

            <h2>Children</h2>
            <p>
                Sevenish is for people aged {MINIMUM_AGE} and over. When someone younger tries to sign up, we keep
                neither their date of birth nor their address. Any sign-up that is left unfinished is erased within an
                hour.
            </p>

            <h2>Taking your data, or leaving</h2>
            <p>
                In Settings, Export my data gives you one file with your data and photos. You can delete your account
                there or <a href={ACCOUNT_PAGES.deletion}>on the web</a>. That signs you out everywhere and hides your
                content at once. Everything is erased within {DELETION_DAYS} days, including the copies in reports.
                Restaurants that you added to the map stay, without your name, and so do reports that you sent, without
                your note. Other people keep the messages that they wrote to you, under “Deleted account”. Any backups
                of the server hold your data until they are replaced.
            </p>
        </LegalPage>
    );
}
