import {CLOSE_CODES} from '@sevenish/contract';
import {perServer} from '../../context';
import {runHooks} from '../../hooks';
import {onDelivery} from '../deliveries';
import {bus, onBusGap} from '../events';
import {presence} from '../presence';
import {sessionsEnded} from '../sessionsEnded';
import {HEARTBEAT_MS, type Connection} from './Connection';

const SOCKETS_PER_PERSON = 20;

/** The sockets that this server holds. */
export const hub = perServer(context => {
    const byPerson = new Map<string, Connection[]>();
    const all = () => [...byPerson.values()].flat();
    let stopping = false;

    function add(connection: Connection): void {
        const own = [...(byPerson.get(connection.actor.id) ?? []), connection];
        byPerson.set(connection.actor.id, own);
        own.at(-1 - SOCKETS_PER_PERSON)?.close(CLOSE_CODES.tooFrequent);
    }

    function remove(connection: Connection, {vanished}: {vanished: boolean}): void {
        const own = byPerson.get(connection.actor.id);
        if (!own?.includes(connection)) {
            return;
        }
        if (own.length === 1) {
            byPerson.delete(connection.actor.id);
        } else {
            byPerson.set(
                connection.actor.id,
                own.filter(other => other !== connection),
            );
        }
        presence(context).departures.add({connection, vanished});
    }

    onDelivery(context, ({userIds, frame, exceptSocketId}) => {
        for (const userId of userIds) {
            for (const connection of byPerson.get(userId) ?? []) {
                if (connection.id !== exceptSocketId) {
                    connection.sendText(frame);
                }
            }
        }
    });

    sessionsEnded.subscribe(context, ({sessionIds}) =>
        all()
            .filter(({actor}) => sessionIds.includes(actor.sessionId))
            .forEach(connection => connection.close(CLOSE_CODES.sessionEnded)),
    );

    // Frames and sign-outs are missed during a gap. Reconnecting rechecks the session and fetches what was missed.
    onBusGap(context, () => all().forEach(connection => connection.close(CLOSE_CODES.restarting)));

    const renewPresence = () => presence(context).renew(all());
    const renewal = setInterval(renewPresence, HEARTBEAT_MS);

    context.onClose(async () => {
        stopping = true;
        clearInterval(renewal);
        await runHooks(context, 'beforeSocketsClose', context);
        for (const connection of all()) {
            connection.close(CLOSE_CODES.restarting);
            remove(connection, {vanished: false});
        }
        await presence(context).departures.drained();
    });

    return {add, remove, renewPresence, isAccepting: () => !stopping && bus(context).isListening()};
});
