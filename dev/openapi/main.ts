import {writeFile} from 'node:fs/promises';
import {format, resolveConfig} from 'prettier';
import {describeApi, OPENAPI_FILE} from './describeApi';

const style = await resolveConfig(OPENAPI_FILE);
await writeFile(OPENAPI_FILE, await format(JSON.stringify(describeApi()), {...style, parser: 'json'}));
