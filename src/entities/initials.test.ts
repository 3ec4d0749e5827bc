import {initialsOf} from './initials';

test.each([
    ['Mara O.', 'MO'],
    [' ana de la  cruz ', 'AC'],
    ['E\u0301mile', 'É'],
    ['🍜 Club', '🍜C'],
    ['', ''],
])('the initials of “%s” are “%s”', (name, initials) => {
    expect(initialsOf(name)).toBe(initials);
});
