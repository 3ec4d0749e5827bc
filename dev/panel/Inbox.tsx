import Tray from './Tray';
import {useFeed} from './useFeed';

const POLL_MS = 1000;

export default function Inbox() {
    const mails = useFeed('mails', POLL_MS) ?? [];
    return (
        <Tray title="Mail" empty="Sign-in codes arrive here, whatever address you type." items={mails}>
            {({to, subject, text}) => (
                <details>
                    <summary>
                        <b>{subject}</b>
                        <small>To {to}</small>
                    </summary>
                    <p>{text}</p>
                </details>
            )}
        </Tray>
    );
}
