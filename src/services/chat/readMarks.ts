import {noop} from 'es-toolkit';
import {isWithdrawn} from '../api/errors';
import type {Core} from '../createCore';
import type {StoredValue, UserStorage} from '../session/userStorage';

/** How far each thread was read, kept until the server has it. */
export function createReadMarks({api, socket}: Pick<Core, 'api' | 'socket'>) {
    let untold = new Map<string, number>();
    let stored: StoredValue<[string, number][]> | undefined;
    const save = () => stored?.write([...untold]).catch(noop);

    function tell(seq: number, id: string) {
        function forget() {
            if (untold.get(id) === seq) {
                untold.delete(id);
                void save();
            }
        }
        api.call('markConversationRead', {id, seq}).then(forget, error => isWithdrawn(error) && forget());
    }

    socket.on('connected', () => untold.forEach(tell));

    return {
        add(id: string, seq: number) {
            const furthest = Math.max(seq, untold.get(id) ?? 0);
            untold.set(id, furthest);
            void save();
            tell(furthest, id);
        },

        async start({storage}: {storage: UserStorage}) {
            stored = storage.unsentValue('readMarks', 1);
            untold = new Map(await stored.read());
        },

        wipe() {
            untold.clear();
        },
    };
}
