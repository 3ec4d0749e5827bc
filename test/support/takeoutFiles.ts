// Writes files in the shapes that Google Takeout gives them.
import {mapValues} from 'es-toolkit';
import {strToU8, zipSync} from 'fflate';
import Papa from 'papaparse';

export const linkTo = (name: string) =>
    `https://www.google.com/maps/place/${encodeURIComponent(name).replaceAll('%20', '+')}/data=!4m2!3m1!1s0x1:0x2`;

export function listCsv(
    places: {name: string; note?: string; link?: string}[],
    {above = [], headings = ['Title', 'Note', 'URL', 'Tags', 'Comment'], ...format} = {},
) {
    const rows = places.map(({name, note = '', link = linkTo(name)}) => [name, note, link, '', '']);
    return Papa.unparse([...above, headings, ['', '', '', '', ''], ...rows], format);
}

export function starredJson(
    places: {name?: string; address?: string; lat: number; lng: number}[],
    {older = false} = {},
) {
    const link = 'http://maps.google.com/?cid=1';
    const features = places.map(({name, address, lat, lng}) => ({
        type: 'Feature',
        geometry: {type: 'Point', coordinates: [lng, lat]},
        properties: older
            ? {Title: name ?? address, 'Google Maps URL': link, Location: {Address: address, 'Business Name': name}}
            : {google_maps_url: link, location: {address, name}},
    }));
    return JSON.stringify({type: 'FeatureCollection', features});
}

export const fileOf = (name: string, text: string) => ({name, bytes: strToU8(text)});

export const zipOf = (files: Record<string, string>) => ({
    name: 'takeout.zip',
    bytes: zipSync(mapValues(files, text => strToU8(text))),
});
