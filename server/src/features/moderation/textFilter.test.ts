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
        'Arroz con rape, rape a la marinera and a Negro Modelo',
        'A cafe-cum-bakery with slutty brownies, by the Cock Tavern and Dickey’s',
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
    const real = [
        'Dick Cummings',
        'Jo Hooker',
        'Kike García',
        'Rapee S.',
        'Ngoc Bich',
        'Anal Shah',
        'Fuk Wong',
        'Tit Novak',
        'Porn K.',
        'Ass Diop',
        'R. A. Dickey',
        'Jo Dicker',
        'Eva Wanke',
        'Lars Fager',
        'Abeed Abbo',
        'Jan Fockens',
        'Sam Bitchell',
    ];
    const abusive = [
        'Dickhead',
        'Shit Reviewer',
        'a$$',
        'D1ck',
        'Asshole',
        'Motherfucker',
        'Fuckyou',
        'Faggot',
        'Rapist',
        'Bitch',
    ];
    assert.deepEqual([...real, ...abusive].filter(isOffensiveName), abusive);
});
