import {happyHourLines, weekFromToday, WITHOUT_HOURS, type Place, type PlaceHours} from '@sevenish/contract';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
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

const styles = StyleSheet.create({subheading: {paddingHorizontal: GUTTER, paddingTop: 6}});

export default function HoursSection({place, footer}: Props) {
    const week = weekFromToday(place, useMinute());
    const happyLines = happyHourLines(place);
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
