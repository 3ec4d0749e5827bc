import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {ThemeProvider} from '@rneui/themed';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Settings} from 'luxon';
import {ServicesContext} from '../../hooks/useServices';
import {createPopups} from '../../services/navigation/popups';
import {THEMES} from '../../styles/theme';
import DateDialog from './DateDialog';
import DateSheet from './DateSheet';
import {fromPickerValue, toPickerValues} from './pickerValues';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'Wheels',
    DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const BIRTHDAY = {mode: 'date', title: 'Date of birth', value: '2000-02-29', onPick: jest.fn(), onCancel: jest.fn()};

beforeEach(() => jest.clearAllMocks());
afterEach(() => (Settings.defaultZone = 'system'));

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Sao_Paulo'])('no value shifts in %s', zone => {
    Settings.defaultZone = zone;
    for (const value of ['2018-11-04', '1950-01-01', '2000-12-31', '00:00', '02:30', '23:59']) {
        const values = {mode: value.includes(':') ? 'time' : 'date', value};
        expect(fromPickerValue(toPickerValues(values).value, values)).toBe(value);
    }
});

test('Android’s dialog opens once, answers the newest handlers, and closes with its owner', () => {
    const onPick = jest.fn();
    render(<DateDialog {...BIRTHDAY} />);
    screen.rerender(<DateDialog {...BIRTHDAY} onPick={onPick} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    dialog.onValueChange({}, new Date(1994, 2, 9, 23, 59));
    expect(onPick).toHaveBeenCalledWith('1994-03-09');
    dialog.onDismiss();
    dialog.onError(new Error('Tried to open a DatePicker dialog while not attached to an Activity'));
    expect(BIRTHDAY.onCancel).toHaveBeenCalledTimes(2);
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test('Android’s clock is held to the limits', () => {
    render(<DateDialog {...BIRTHDAY} mode="time" value="19:00" min="17:00" max="22:00" />);
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    [9, 18, 23].forEach(hour => dialog.onValueChange({}, new Date(2027, 0, 1, hour, 5)));
    expect(BIRTHDAY.onPick.mock.calls.flat()).toEqual(['17:00', '18:05', '22:00']);
});

test('iOS’s wheels choose nothing until Done, and can be closed', () => {
    render(
        <ThemeProvider theme={THEMES.light}>
            <ServicesContext value={{popups: createPopups()}}>
                <DateSheet {...BIRTHDAY} />
            </ServicesContext>
        </ThemeProvider>,
    );
    fireEvent(screen.UNSAFE_getByType('Wheels'), 'valueChange', {}, new Date(1994, 2, 9));
    expect(BIRTHDAY.onPick).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
    expect(BIRTHDAY.onPick).toHaveBeenCalledWith('1994-03-09');
    fireEvent.press(screen.getByRole('button', {name: 'Close'}));
    expect(BIRTHDAY.onCancel).toHaveBeenCalledTimes(1);
});
