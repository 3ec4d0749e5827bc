import {foldWeek, type Place} from '@sevenish/contract';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {weekFromToday, type PlaceHours} from '../../entities/placeWeek';
import {useMinute} from '../../hooks/time/useMinute';
import {GUTTER} from '../../styles/tokens';
import Row from '../Row';
import SectionHeader from '../SectionHeader';
import Text from '../Text';
import HoursLines from './HoursLines';

interface Props {
    place: PlaceHours & Pick<Place, 'happyHours'>;
    footer?: ReactNode;
}

const WITHOUT_HOURS = {
    unknown: {title: 'No hours listed', subtitle: 'Check with the restaurant before you go.'},
    temporary: {title: 'No reopening time listed', subtitle: 'Check with the restaurant before you go.'},
    permanent: {title: 'This place no longer opens'},
};

const styles = StyleSheet.create({subheading: {paddingHorizontal: GUTTER, paddingTop: 6}});

export default function HoursSection({place, footer}: Props) {
    const week = weekFromToday(place, useMinute());
    const happyLines = place.closure ? [] : foldWeek(place.happyHours ?? []).filter(({spans}) => spans.length > 0);
    return (
        <>
            <SectionHeader title="Hours" />
            {place.openState && week.length > 0 ? (
                <HoursLines label="Hours" lines={week} highlightsFirst />
            ) : (
                <Row icon="clock-outline" {...WITHOUT_HOURS[place.closure ?? 'unknown']} />
            )}
            {happyLines.length > 0 && (
                <>
                    <Text variant="secondaryBold" color="notice" style={styles.subheading}>
                        Happy hour
                    </Text>
                    <HoursLines label="Happy hour" lines={happyLines} />
                </>
            )}
            {footer}
        </>
    );
}
