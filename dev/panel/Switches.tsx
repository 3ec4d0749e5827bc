import {inviteLink} from '@sevenish/contract';
import {useStore} from 'zustand';
import type {PhoneControls} from '../phone/controls';
import Position from './Position';

interface Props {
    phone: PhoneControls;
    onRestart(): void;
}

const SWITCHES = [
    {label: 'Offline', name: 'online', onMeans: false},
    {label: 'App in the background', name: 'foreground', onMeans: false},
    {label: 'Allow location', name: 'locationAllowed', onMeans: true},
    {label: 'Allow the calendar', name: 'calendarAllowed', onMeans: true},
    {label: 'Allow the camera', name: 'cameraAllowed', onMeans: true},
    {label: '24-hour clock (after a restart)', name: 'uses24HourClock', onMeans: true},
    {label: 'Push (restart, then sign in)', name: 'hasPushGateway', onMeans: true},
] as const;

const FONT_SCALES = [1, 1.25, 1.5, 2];

export default function Switches({phone, onRestart}: Props) {
    const state = useStore(phone.device);
    return (
        <section aria-label="This phone">
            <h2>
                This phone
                <button className="quiet" onClick={onRestart}>
                    Restart the app
                </button>
            </h2>
            {SWITCHES.map(({label, name, onMeans}) => (
                <label key={name} className="switch">
                    {label}
                    <input
                        type="checkbox"
                        role="switch"
                        checked={state[name] === onMeans}
                        onChange={() => phone.device.setState({[name]: !state[name]})}
                    />
                </label>
            ))}
            <label>
                Text size
                <select
                    value={state.fontScale}
                    onChange={({target}) => phone.device.setState({fontScale: Number(target.value)})}>
                    {FONT_SCALES.map(scale => (
                        <option key={scale} value={scale}>{`${scale * 100}%`}</option>
                    ))}
                </select>
            </label>
            <Position position={state.position} onMove={position => phone.device.setState({position})} />
            <form action={form => phone.openLink(String(form.get('link')))}>
                <label>
                    Link into the app
                    <input name="link" type="url" required placeholder={inviteLink('CODE')} />
                </label>
                <button className="quiet">Open</button>
            </form>
        </section>
    );
}
