import {clamp, delay} from 'es-toolkit';
import {RateLimited} from './rateLimit';

const REST_PER_WORK = 3;
const LONGEST_REST_MS = 1_000;
const REFUSAL_GAP_MS = 5;
const LONGEST_REFUSAL_MS = 5_000;

const TOO_MANY = new RateLimited('That’s too many requests at once. Please try again in a moment.', 1);

/** How much of one process a single caller may use. */
export interface Share {
    atOnce: number;
    /** How many more calls may wait. It is above any real burst, and further calls are refused. */
    waiting: number;
    /**
     * For work that is slow only while it waits for another service. A call gives up its turn after `afterMs` and
     * carries on. Up to `atOnce` calls may be unfinished.
     */
    slow?: {afterMs: number; atOnce: number};
}

interface Line {
    caller: string;
    turnsTaken: number;
    unfinished: number;
    waiting: (() => void)[];
    /** How many calls have had to wait since the queue was last empty. */
    arrivals: number;
    lastRefusalAt: number;
}

interface Turn {
    line: Line;
    startedAt: number;
    ended: boolean;
}

/** Refusals are spaced out, so that a caller that retries at once can't keep the process busy. */
async function refuse(line: Line): Promise<never> {
    const now = performance.now();
    line.lastRefusalAt = clamp(line.lastRefusalAt + REFUSAL_GAP_MS, now, now + LONGEST_REFUSAL_MS);
    await delay(line.lastRefusalAt - now);
    throw TOO_MANY;
}

type InTurn = <T>(caller: string, work: () => Promise<T>) => Promise<T>;

/** Gives each caller their own queue, so that a caller who sends too much delays nobody else. */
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
            // This is a sustained flood, so pause between its calls to leave time for others.
            const workedMs = performance.now() - startedAt;
            const longestRestMs = slow ? Math.max(0, slow.afterMs - workedMs) : LONGEST_REST_MS;
            setTimeout(passTurn, Math.min(REST_PER_WORK * workedMs, longestRestMs), line);
        } else if (line.caller === lastServed) {
            // Yield, or work that never waits would never queue. Yielding for every caller would slow all requests.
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
