// The clock starts at Jest's `fakeTimers.now`, whatever the real date, and runs on from there.
jest.useFakeTimers();
const offset = Date.now() - jest.getRealSystemTime();
jest.useRealTimers();

const realNow = Date.now;
Date.now = () => realNow() + offset;
globalThis.Date = new Proxy(Date, {
    construct: (RealDate, given, type) => Reflect.construct(RealDate, given.length > 0 ? given : [Date.now()], type),
});

// Timers end with their file, since nothing can cancel the second that the cache's persister waits between writes.
const {setTimeout: setRealTimeout, clearTimeout: clearRealTimeout} = globalThis;
const timers = [];
globalThis.setTimeout = (...given) => {
    timers.push(setRealTimeout(...given));
    return timers.at(-1);
};
afterAll(() => timers.forEach(clearRealTimeout));
