import {findChromium} from '../dev/drive/chromium';
import {createTestDatabase} from '../server/test/database';

try {
    findChromium();
    await (await createTestDatabase({empty: true})).drop();
} catch (error) {
    console.error((error as Error).message);
    process.exit(1);
}
