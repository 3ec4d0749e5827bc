import {daysBetween, FEED_LIMITS} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import {createContext, use, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {comingDays} from '../../entities/happeningDays';
import Day, {type DayChoice} from './Day';
import MonthHeader from './MonthHeader';

// The library reads its theme once, so every colour comes from our own days and header.
const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 2};

const styles = StyleSheet.create({
    // Room for six weeks, so the arrows stay under the thumb from month to month.
    grid: {minHeight: 6 * 48},
});

const ChoiceContext = createContext<DayChoice | null>(null);

function GridDay({date}: {date?: DateData}) {
    const choice = use(ChoiceContext)!;
    const daysAhead = daysBetween(choice.today, date!.dateString);
    return <Day {...choice} date={date!.dateString} disabled={daysAhead < 0 || daysAhead >= FEED_LIMITS.days} />;
}

const NoHeader = () => null;
const monthOf = (date: string) => `${date.slice(0, 7)}-01`;

export default function MonthCalendar(choice: DayChoice) {
    const {today, selected = today} = choice;
    const [month, setMonth] = useState(monthOf(selected));
    return (
        <ChoiceContext value={choice}>
            <MonthHeader month={month} months={uniq(comingDays(today).map(monthOf))} onChange={setMonth} />
            <Calendar
                initialDate={month}
                hideExtraDays
                customHeader={NoHeader}
                dayComponent={GridDay}
                theme={THEME}
                style={styles.grid}
            />
        </ChoiceContext>
    );
}
