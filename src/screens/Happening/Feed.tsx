import {useState} from 'react';
import AreaPicker from '../../components/areas/AreaPicker';
import EmptyState from '../../components/EmptyState';
import AreaFeed from '../../components/happening/AreaFeed';
import AreaSwitcher from '../../components/happening/AreaSwitcher';
import NoAreaAround from '../../components/happening/NoAreaAround';
import OfflineBanner from '../../components/OfflineBanner';
import ScrollPage from '../../components/ScrollPage';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useAreaChoice} from '../../hooks/happening/useAreaChoice';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';

const CALENDAR_BUTTON = {id: 'calendar', label: 'Calendar', icon: 'calendar-month-outline'} as const;

export const options: ScreenOptions = {topBar: {title: 'Happening'}};

export default function Feed() {
    const navigation = useNavigation();
    const {choice, choose, visit, around, offersHome, areaName, scope} = useAreaChoice();
    const [calendarOpen, setCalendarOpen] = useState(false);
    useTopBar({
        title: areaName ? `Happening in ${areaName}` : 'Happening',
        right: areaName ? [{...CALENDAR_BUTTON, onPress: () => setCalendarOpen(true)}] : [],
    });

    const withoutArea = {
        around: <NoAreaAround around={around} onChooseArea={() => choose('elsewhere')} />,
        home: (
            <ScrollPage>
                <EmptyState
                    icon="home-city-outline"
                    title="No home area yet"
                    message="Choose your city in Settings to see what’s on there, wherever you are."
                    action={{title: 'Set home area', onPress: () => navigation.push('Settings/HomeArea')}}
                />
            </ScrollPage>
        ),
        elsewhere: <AreaPicker onPick={visit} />,
    };

    return (
        <>
            <OfflineBanner />
            <AreaSwitcher choice={choice} offersHome={offersHome} onChange={choose} />
            {areaName ? (
                <AreaFeed
                    key={areaName}
                    areaName={areaName}
                    scope={scope}
                    keptOffline={choice !== 'elsewhere'}
                    calendarOpen={calendarOpen}
                    onCloseCalendar={() => setCalendarOpen(false)}
                />
            ) : (
                withoutArea[choice]
            )}
        </>
    );
}
