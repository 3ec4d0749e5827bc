import Tray from './Tray';
import {useFeed} from './useFeed';

const POLL_MS = 1000;
const ADDRESS = /(https?:\S+)$/m;

export default function Inbox() {
    const mails = useFeed('mails', POLL_MS) ?? [];
    return (
        <Tray title="Mail" empty="Sign-in codes and notifications arrive here, whatever the address." items={mails}>
            {({to, subject, text}) => (
                <details>
                    <summary>
                        <b>{subject}</b>
                        <small>To {to}</small>
                    </summary>
                    <p>
                        {text.split(ADDRESS).map((part, index) =>
                            index % 2 ? (
                                <a key={index} href={part} target="_blank" rel="noreferrer">
                                    Open the link
                                </a>
                            ) : (
                                part
                            ),
                        )}
                    </p>
                </details>
            )}
        </Tray>
    );
}
