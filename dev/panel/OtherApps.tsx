import {DateTime, Interval} from 'luxon';
import {useStore} from 'zustand';
import type {PhoneControls} from '../phone/controls';
import HandoffNote from './HandoffNote';
import Tray from './Tray';

export default function OtherApps({phone}: {phone: PhoneControls}) {
    const {pushes, calendar, handoffs, foreground} = useStore(phone.device);

    /** As on a phone, this takes a trip to the calendar app and back. */
    function deleteEntry(entryId: string) {
        phone.device.setState({foreground: false, calendar: calendar.filter(({id}) => id !== entryId)});
        phone.device.setState({foreground});
    }

    return (
        <>
            <Tray title="Notifications" empty="Pushes arrive while the app is in the background." items={pushes}>
                {push => (
                    <button className="row" onClick={() => phone.tapPush(push)}>
                        <span>
                            <b>{push.title}</b>
                            <small>{push.body}</small>
                        </span>
                    </button>
                )}
            </Tray>
            <Tray title="Calendar" empty="Add an event or a plan to see its entry." items={calendar}>
                {({id, title, startsAt, endsAt, location}) => (
                    <>
                        <span>
                            <b>{title}</b>
                            <small>
                                {Interval.fromISO(`${startsAt}/${endsAt}`).toLocaleString(DateTime.DATETIME_FULL)}
                            </small>
                            <small>{location}</small>
                        </span>
                        <button className="danger" onClick={() => deleteEntry(id)}>
                            Delete
                        </button>
                    </>
                )}
            </Tray>
            <Tray title="Shares and links" empty="What the app hands to other apps shows here." items={handoffs}>
                {handoff => <HandoffNote {...handoff} />}
            </Tray>
        </>
    );
}
