import {mdiChevronDown} from '@mdi/js';
import {ACCOUNT_PAGES, DELETION_DAYS, MINIMUM_AGE, NEEDS_OUTLAST_REMOVAL_DAYS, NOTICE_DAYS} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {SESSION_IDLE_DAYS} from '../../features/accounts';
import {Icon} from '../../platform/html/Icon';
import type {Operator} from '../../platform/operator';
import {LegalPage} from './LegalPage';

const ACCOUNT = {
    'Your account': [
        'We store your name, e-mail address, date of birth and settings. If you sign in with Apple or Google, we also store the id they give you.',
        'Other diners see only your name and profile photo.',
        'Someone who knows your e-mail address can find out that you have an account by sending it a friend request. Moderators can search for it too.',
    ],
    'Your phones': [
        'We store when each phone signed in, and its push token if it has one.',
        `A phone is signed out after ${SESSION_IDLE_DAYS} days without use.`,
    ],
    Notifications: [
        `We keep your notifications for ${NOTICE_DAYS} days, and whether you have seen them.`,
        'Only you can see them.',
    ],
    'E-mail': [
        'When the app is closed and push can’t reach you, we e-mail you invitations, plan results and changes, and who has written to you. We never e-mail the text of a message.',
        'Choose which e-mails you get in Settings, or stop them all with the Unsubscribe link.',
        'Our e-mails load no pictures, and we don’t record whether you open them.',
        'For about a day, we keep when each was sent and what it was about.',
    ],
    'If you forward an e-mail': [
        'Anyone who has it can unsubscribe you.',
        'If it is about a plan, they can also see that plan and change your answers, until a day after the meal.',
        'They can’t see the chat or anything else in your account.',
    ],
};

const PLACES = {
    'Ratings and photos': [
        'Others see them with your name. Your friends see your ratings first, and the restaurant can reply in public.',
        'Camera data, including where a photo was taken, is removed before the photo leaves your phone.',
        'Until a photo is approved, only you and the moderators can see it. After that, anyone with its link can.',
        'A place’s public page shows its approved photos and average rating, with no names or reviews.',
    ],
    'Saved places and lists': [
        'Lists and notes are private unless you share the list or it belongs to a crew. Members then see each other’s names, what each added, and the notes.',
        'A restaurant sees how many people saved it and how many plans chose it, but never who.',
        'What you added stays if you leave a list. It is erased with your account.',
        'If you delete your account, a list that others added to passes to one of them and keeps its name.',
        'Moderators see a list’s name or a note only if someone reports it.',
    ],
    'Places you import': [
        'The file is read on your phone. Home addresses and dropped pins are never sent to us.',
        'To find a business, we receive its name, its address and a map area of about a kilometre around it. We don’t keep the area.',
        'When you save, we keep the name, the address and your note in your list, even if we didn’t find the place.',
    ],
    'Events in your calendar': [
        'When you add a restaurant’s event, we keep its date until it has passed, so we can tell you if it changes.',
        'The restaurant isn’t told, and nothing else in your calendar leaves your phone.',
    ],
};

const PEOPLE = {
    'Friends and blocks': [
        'We store your friends, your blocks, your invite link and how often it was used.',
        'Anyone with your invite link sees your first name.',
        'Nobody is told that you blocked them.',
    ],
    Messages: [
        'Messages are stored on our server and are not end-to-end encrypted.',
        'Moderators see a message only if someone reports it.',
        'A restaurant sees your name when you write to it. A new owner can’t see what you wrote before.',
    ],
    Crews: [
        'We store a crew’s name, members, chat and list. Only members see them, and moderators see what is reported.',
        'A plan’s suggested title includes the crew’s name, so others in that plan may see it.',
        'New members can’t see earlier plans or messages.',
        'If you delete your account, another member takes over your crew, and it keeps its name.',
    ],
    Plans: [
        'We store a plan’s title, note, places, times, members, answers and chat.',
        'Members see who is in the plan, who has voted, who is coming and the vote totals.',
        'If you delete your account, another member takes over your plan, without your title and note. The totals of a closed vote stay, without names.',
    ],
    'Guests in a plan': [
        'Anyone with a guest link sees the plan’s title, places and times, and the organiser’s first name. After joining, they also see its note and the vote totals.',
        'A guest can read the chat only from the moment the organiser lets them in, and sees only first names.',
        'A guest’s name, answers and messages are erased a day after the meal. We keep a copy of any reported message.',
        'If you use a guest link to ask to join in the app, the organiser sees your name and photo. Once you are in, what you wrote as a guest moves to your account.',
    ],
    'Your needs': [
        'Your diet, step-free access and price limit stay on your phone until you apply them to a plan or a crew.',
        'Others then see what each place has or lacks, but not whose need it is or how many people have needs. In a small group they may guess.',
        'In a plan, needs are erased a day after the meal, or when it is cancelled or you leave. The same goes for guests.',
        'In a crew, needs count in all its plans until you withdraw them or leave.',
        `If you are removed, your needs stay, so that nobody can tell which were yours. A plan keeps them as long as it keeps the others, and a crew for ${NEEDS_OUTLAST_REMOVAL_DAYS} days. Saving your needs again erases them there.`,
        'The reason for a No is kept with your vote. Others see a live count of each reason, and may guess which is yours.',
    ],
    'Past plans and suggestions': [
        'A plan stays with its members after the meal, until they leave it.',
        'We note the last meal that we asked you to rate.',
        'Suggestions for a group use your ratings and the crew’s list, but none of your other lists.',
        'We don’t keep the part of town that you ask about.',
    ],
};

const CONTRIBUTIONS = {
    'Surveys, claims and added places': [
        'A restaurant sees its survey’s totals, but not who answered.',
        'Moderators see the name, role and business e-mail address in a claim.',
        'We store each place that you add, with the pin that you set. Moderators see that you added it.',
    ],
    'Suggested edits': [
        'Moderators see your edit, your note and who you are. The place’s owner sees only the edit.',
        'An approved change stays with the place.',
    ],
    Reports: [
        'We store your reason and note, a copy of what you reported, and which moderator handled it.',
        'The person you report isn’t told who you are.',
    ],
    'Moderators’ decisions': [
        'We log decisions about your account and what you sent in.',
        'The log holds none of your words, and its link to you is removed when your account is erased.',
    ],
    'Owners’ and moderators’ forms': [
        'If you send a console form after your session has ended, we keep it for about a day.',
        'Only you can see it.',
    ],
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
                250 metres, which we neither store nor log. To suggest addresses, our server may pass what you type and
                the middle of that area to an address search service.
            </p>
            <p>
                If you allow it, we remember your home area: a city’s name and bounds. Turning that off in Settings
                erases it. Sponsored cards depend on the area that you are looking at, never on who you are.
            </p>

            <h2>What we store, and who sees it</h2>
            {Object.entries(STORED).map(([heading, subjects]) => (
                <section key={heading}>
                    <h3 className="strip">{heading}</h3>
                    {Object.entries(subjects).map(([subject, facts]) => (
                        <details key={subject}>
                            <summary>
                                {subject}
                                <Icon path={mdiChevronDown} />
                            </summary>
                            <ul>
                                {facts.map(fact => (
                                    <li key={fact}>{fact}</li>
                                ))}
                            </ul>
                        </details>
                    ))}
                </section>
            ))}

            <h2>Logs and cookies</h2>
            <p>
                To limit abuse we count requests for about a day, under a keyed hash of your network address, e-mail
                address or account. Sevenish’s logs hold none of these. These web pages set only the cookies needed for
                signing in, voting and the console.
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

            <h2>Exporting or deleting your data</h2>
            <p>
                In Settings, Export my data gives you one file with your data and photos. You can delete your account
                there or <a href={ACCOUNT_PAGES.deletion}>on the web</a>. That signs you out everywhere and hides your
                content at once. Everything is erased within {DELETION_DAYS} days, including the copies in reports.
            </p>
            <p>
                Restaurants that you added to the map stay, without your name, and so do reports that you sent, without
                your note. Other people keep the messages that they wrote to you, under “Deleted account”. Any backups
                of the server hold your data until they are replaced.
            </p>
        </LegalPage>
    );
}
