// Prints Server.xcconfig: the build settings that follow from SERVER_URL in the file that react-native-config reads.
const {existsSync, readFileSync} = require('node:fs');
const {resolve} = require('node:path');
const {parseEnv} = require('node:util');

const file = resolve(__dirname, '..', process.env.ENVFILE || '.env');
const {SERVER_URL} = existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
const server = URL.parse(SERVER_URL);

console.log('// Written from .env by server-settings.js.');
// Only https links can open the app, and the entitlement needs a paid developer account.
if (server?.protocol === 'https:') {
    console.log(`SERVER_HOST = ${server.hostname}`);
    console.log('CODE_SIGN_ENTITLEMENTS = Sevenish/Sevenish.entitlements');
}
