import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {deferred, deferredView} from './deferred';

test('a capability loads when it is first used', () => {
    const load = jest.fn(() => ({double: value => value * 2}));
    const capability = deferred(load);
    expect(load).not.toHaveBeenCalled();
    expect(capability.double(4)).toBe(8);
});

test('a view loads when it is first drawn', () => {
    const load = jest.fn(() => Text);
    const View = deferredView(load);
    expect(load).not.toHaveBeenCalled();
    render(<View>Drawn</View>);
    expect(screen.getByText('Drawn')).toBeVisible();
});
