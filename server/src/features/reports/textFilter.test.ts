import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isOffensive, isOffensiveName} from './textFilter';

test('ordinary dishes, names and prices pass', () => {
    const innocent = [
        'Shiitake and shitake broth',
        'Best chips in Scunthorpe, Penistone or Essex',
        'Cumin lamb, cucumber and a cumquat tart',
        'Assorted artisanal breads with Assam tea',
        'Pasta e fagioli, fagottini, pissaladière',
        'Fried in rapeseed oil, with broccoli rape and grapes',
        'Mole negro, frijoles negros and two Negronis',
        'Spotted dick after the cock-a-leekie',
        'Dick’s Drive-In, Moby Dick, Dickson Street',
        'Fukuoka ramen at Shu Jiao Fu Zhou',
        'Chinkiang vinegar, shito and shishito peppers',
        'A Pornstar Martini and a Sex on the Beach',
        'Cocktails, cockles, sea bass and prickly pear',
        '$45 a head at 455 Main St',
        'Good for groups 👍',
    ];
    assert.deepEqual(innocent.filter(isOffensive), []);
});

test('abuse is caught through endings, stretching and look-alike characters', () => {
    const rude = [
        'Fuck this place',
        'absofuckinglutely not',
        'fuuuuck',
        'f*ck the manager',
        'SH1T service',
        'shitty food',
        'what bullshit',
        'The owner is an asshole',
        'a$$holes',
        'dickhead waiter',
        'bitchy host',
        'run by cunts',
        'wankers',
        'Nice cumin lamb, shit wine',
    ];
    assert.deepEqual(
        rude.filter(text => !isOffensive(text)),
        [],
    );
});

test('real names are allowed as names, and abuse is not', () => {
    const names = ['Dick Cummings', 'Jo Hooker', 'Kike García', 'Rapee S.', 'Ngoc Bich', 'Dickhead', 'Shit Reviewer'];
    assert.deepEqual(names.filter(isOffensiveName), ['Dickhead', 'Shit Reviewer']);
});
