import {linksIn} from './messageLinks';

test.each([
    ['Menu: https://nightowl.example/menu?day=fri.', 'https://nightowl.example/menu?day=fri', 'nightowl.example'],
    ['🍜 (www.nightowl.com)', 'https://www.nightowl.com', 'nightowl.com'],
    ['Https://NightOwl.com', 'https://NightOwl.com', 'nightowl.com'],
    ['https://nightowl.com@elsewhere.example/a', 'https://nightowl.com@elsewhere.example/a', 'elsewhere.example'],
])('“%s” holds a link', (text, address, host) => {
    expect(linksIn(text)).toMatchObject([{address, host}]);
});

test.each(['At 7.30 p.m., $12.50 each', 'mara@nightowl.com', 'file:///notes.txt', 'ftp://nightowl.com'])(
    '“%s” holds none',
    text => {
        expect(linksIn(text)).toEqual([]);
    },
);
