import {clamp, delay} from 'es-toolkit';
import {RateLimited} from './rateLimit';

const REST_PER_WORK = 3;
const LONGEST_REST_MS = 1_000;
const REFUSAL_GAP_MS = 5;
const LONGEST_REFUSAL_MS = 5_000;

const TOO_MANY = new RateLimited('That’s too many requests at once. Please try again in a moment.', 1);

/** What one caller may have of one process. */
export interface Share {
    atOnce: number;
    /** How many more may wait for their turn, which is more than any real burst. The rest are refused. */
    waiting: number;
    /**
     * For work that is slow only when it waits for something outside. No turn, with its rest, lasts longer than
     * `afterMs`, and `atOnce` may go on without one.
     */
    slow?: {afterMs: number; atOnce: number};
}

interface Line {
    caller: string;
    turnsTaken: number;
    unfinished: number;
    waiting: (() => void)[];
    /** How many have come since it was last empty. */
    arrivals: number;
    lastRefusalAt: number;
}

interface Turn {
    line: Line;
    startedAt: number;
    ended: boolean;
}

/** Spaced out, or a caller that asks again at once would keep the process busy with saying no. */
async function refuse(line: Line): Promise<never> {
    const now = performance.now();
    line.lastRefusalAt = clamp(line.lastRefusalAt + REFUSAL_GAP_MS, now, now + LONGEST_REFUSAL_MS);
    await delay(line.lastRefusalAt - now);
    throw TOO_MANY;
}

export type InTurn = <T>(caller: string, work: () => Promise<T>) => Promise<T>;

/** Gives each caller a line of their own, so that whoever asks too much waits only behind themselves. */
export function createTurns({atOnce, waiting, slow}: Share): InTurn {
    const lines = new Map<string, Line>();
    let lastServed: string | undefined;

    function takeTurn(line: Line): boolean {
        const isFree = line.turnsTaken < atOnce && line.unfinished < (slow?.atOnce ?? atOnce);
        if (isFree) {
            line.turnsTaken++;
            line.unfinished++;
        }
        return isFree;
    }

    function advance(line: Line): void {
        while (line.waiting.length > 0 && takeTurn(line)) {
            line.waiting.shift()!();
        }
        if (line.waiting.length === 0) {
            line.arrivals = 0;
        }
        if (line.turnsTaken + line.unfinished === 0) {
            lines.delete(line.caller);
        }
    }

    function passTurn(line: Line): void {
        line.turnsTaken--;
        advance(line);
    }

    function endTurn(turn: Turn): void {
        const {line, startedAt} = turn;
        turn.ended = true;
        if (line.arrivals > waiting) {
            // A flood and no burst, so it gets only a part of the time.
            const workedMs = performance.now() - startedAt;
            const longestRestMs = slow ? Math.max(0, slow.afterMs - workedMs) : LONGEST_REST_MS;
            setTimeout(passTurn, Math.min(REST_PER_WORK * workedMs, longestRestMs), line);
        } else if (line.caller === lastServed) {
            // Or work that never waits would never form a line. Doing so for everyone would slow every request.
            setImmediate(passTurn, line);
        } else {
            passTurn(line);
        }
        lastServed = line.caller;
    }

    return async (caller, work) => {
        const line = lines.get(caller) ?? {
            caller,
            turnsTaken: 0,
            unfinished: 0,
            waiting: [],
            arrivals: 0,
            lastRefusalAt: 0,
        };
        lines.set(caller, line);
        if (!takeTurn(line)) {
            line.arrivals++;
            await (line.waiting.length < waiting ? new Promise<void>(start => line.waiting.push(start)) : refuse(line));
        }

        const turn = {line, startedAt: performance.now(), ended: false};
        const timer = slow && setTimeout(endTurn, slow.afterMs, turn);
        try {
            return await work();
        } finally {
            clearTimeout(timer);
            if (!turn.ended) {
                endTurn(turn);
            }
            line.unfinished--;
            advance(line);
        }
    };
}
