import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import {promisify} from 'node:util';
import yauzl from 'yauzl';

export async function unzip(response) {
    const zip = await promisify(yauzl.fromBuffer)(Buffer.from(await response.arrayBuffer()));
    const open = promisify(zip.openReadStream.bind(zip));
    const files = [];
    zip.on('entry', entry => files.push(open(entry).then(async stream => [entry.fileName, await buffer(stream)])));
    await once(zip, 'end');
    return Object.fromEntries(await Promise.all(files));
}
