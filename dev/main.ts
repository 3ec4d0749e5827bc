import {parseArgs} from 'node:util';
import {runCommand} from '../server/src/runCommand';
import {PREVIEW_PATH} from './preview/api';
import {startPreview} from './preview/startPreview';

await runCommand(async environment => {
    const {values: flags} = parseArgs({options: {reset: {type: 'boolean', default: false}}});
    const {url} = await startPreview(environment, {...flags, clock: {now: () => new Date()}});
    console.log(`Sevenish is running at ${url}${PREVIEW_PATH}/`);
});
