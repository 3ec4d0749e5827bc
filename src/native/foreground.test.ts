import {AppState} from 'react-native';
import {foreground} from './foreground';

test('a system prompt over the app does not count as leaving it', () => {
    const heard = [];
    foreground.watch(value => heard.push(value));
    const [, report] = AppState.addEventListener.mock.lastCall;
    ['inactive', 'background', 'active'].forEach(report);
    expect(heard).toEqual([true, true, false, true]);
});
