import {useState} from 'react';
import type {PhoneControls} from '../phone/controls';
import {PHONE_PATH} from '../preview/api';
import Inbox from './Inbox';
import OtherApps from './OtherApps';
import Switches from './Switches';
import SystemLayer from './SystemLayer';
import TestLogins from './TestLogins';

export default function Preview() {
    const [phone, setPhone] = useState<PhoneControls>();
    const [launches, setLaunches] = useState(0);
    const [panelOpen, setPanelOpen] = useState(false);

    function restart() {
        setLaunches(count => count + 1);
        setPanelOpen(false);
    }

    return (
        <>
            <main className="phone">
                <iframe
                    key={launches}
                    title="Phone"
                    src={PHONE_PATH}
                    onLoad={({currentTarget}) => setPhone(currentTarget.contentWindow?.phone)}
                />
                {phone && <SystemLayer phone={phone} />}
            </main>
            <button className="panel-toggle" aria-expanded={panelOpen} onClick={() => setPanelOpen(!panelOpen)}>
                {panelOpen ? 'Back to the app' : 'Preview tools'}
            </button>
            <aside className="panel" aria-label="Preview tools">
                <header>
                    <h1 className="brand">
                        <img src="/static/logo.svg" alt="" width={36} height={36} />
                        Sevenish preview
                    </h1>
                    <a href="." target="_blank" rel="noopener">
                        Second phone
                    </a>
                    <a href="/console" target="_blank" rel="noopener">
                        Console
                    </a>
                </header>
                {phone && (
                    <>
                        <div>
                            <TestLogins phone={phone} onSignedIn={() => setPanelOpen(false)} />
                            <Switches phone={phone} onRestart={restart} />
                        </div>
                        <div>
                            <Inbox />
                            <OtherApps phone={phone} />
                        </div>
                    </>
                )}
            </aside>
        </>
    );
}
