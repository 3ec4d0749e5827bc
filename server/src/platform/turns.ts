import {clamp, delay, once} from 'es-toolkit';
import {RateLimited} from './rateLimit';

const REST_PER_WORK = 3;
const LONGEST_REST_MS = 1_000;
const REFUSAL_GAP_MS = 5;
const LONGEST_REFUSAL_MS = 5_000;

const TOO_MANY = new RateLimited('That’s too many requests at once. Please try again in a moment.', 1);

/** What one caller may have of one process. */
export interface Share {
    atOnce: number;
    /** How many more may wait for their turn. The rest are refused. */
    waiting: number;
    /** The longest line that real use makes. While it is longer, each turn is followed by a rest. */
    burst?: number;
    /** For work that is slow only when it waits for something outside: it gives up its turn, and so many may go on. */
    slow?: {afterMs: number; atOnce: number};
}

interface Line {
    turnsTaken: number;
    unfinished: number;
    waiting: (() => void)[];
    lastRefusalAt: number;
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
export function createTurns({atOnce, waiting, burst = waiting, slow}: Share): InTurn {
    const lines = new Map<string, Line>();

    function advance(caller: string, line: Line): void {
        while (line.waiting.length > 0 && line.turnsTaken < atOnce && line.unfinished < (slow?.atOnce ?? atOnce)) {
            line.turnsTaken++;
            line.unfinished++;
            line.waiting.shift()!();
        }
        if (line.turnsTaken + line.unfinished === 0) {
            lines.delete(caller);
        }
    }

    function passTurn(caller: string, line: Line, workedMs: number): void {
        function pass(): void {
            line.turnsTaken--;
            advance(caller, line);
        }
        if (line.waiting.length > burst) {
            setTimeout(pass, Math.min(REST_PER_WORK * workedMs, LONGEST_REST_MS));
        } else {
            // Not sooner, or work that never waits would never form a line.
            setImmediate(pass);
        }
    }

    return async (caller, work) => {
        const line = lines.get(caller) ?? {turnsTaken: 0, unfinished: 0, waiting: [], lastRefusalAt: 0};
        if (line.waiting.length >= waiting) {
            return refuse(line);
        }
        lines.set(caller, line);
        await new Promise<void>(start => {
            line.waiting.push(start);
            advance(caller, line);
        });

        const startedAt = performance.now();
        const endTurn = once(() => passTurn(caller, line, performance.now() - startedAt));
        const timer = slow && setTimeout(endTurn, slow.afterMs);
        try {
            return await work();
        } finally {
            clearTimeout(timer);
            endTurn();
            line.unfinished--;
            advance(caller, line);
        }
    };
}
