import {Readable} from 'node:stream';

/** One feature's sections of a person's export, each read to its end. */
export async function sectionsOf(personalData, context, userId) {
    const {sections} = await personalData.export(context, userId);
    for (const [name, section] of Object.entries(sections)) {
        sections[name] = section?.[Symbol.asyncIterator] ? await Readable.from(section).toArray() : section;
    }
    return sections;
}
