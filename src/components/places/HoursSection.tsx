import {formatCheckedOn, happyHourLines, weekFromToday, WITHOUT_HOURS, type Place} from '@sevenish/contract';
import {StyleSheet} from 'react-native';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useMinute} from '../../hooks/time/useMinute';
import {GUTTER, TOUCH_TARGET} from '../../styles/tokens';
import Button from '../Button';
import Row from '../Row';
import SectionHeader from '../SectionHeader';
import Text from '../Text';
import WithAside from '../WithAside';
import HoursLines from './HoursLines';

interface Props {
    place: Place;
    editable: boolean;
}

const styles = StyleSheet.create({
    subheading: {paddingHorizontal: GUTTER, paddingTop: 6},
    checked: {minHeight: TOUCH_TARGET, alignContent: 'center', paddingHorizontal: GUTTER},
    // Lines the button's words up with the page.
    edit: {marginHorizontal: -14},
});

export default function HoursSection({place, editable}: Props) {
    const navigation = useNavigation();
    const week = weekFromToday(place, useMinute());
    const happyLines = happyHourLines(place);
    const hasHours = Boolean(place.openState) && week.length > 0;
    const edit = () => navigation.openModal('Contribute/Edit', {placeId: place.id, subject: 'hours'});
    return (
        <>
            <SectionHeader title="Hours" />
            {hasHours ? (
                <HoursLines label="Hours" lines={week} highlightsFirst />
            ) : (
                <Row
                    icon="clock-outline"
                    {...WITHOUT_HOURS[place.closure ?? 'unknown']}
                    aside={
                        editable &&
                        !place.closure && (
                            <Button compact kind="tinted" title="Add" label="Add opening hours" onPress={edit} />
                        )
                    }
                />
            )}
            {happyLines.length > 0 && (
                <>
                    <Text variant="secondaryBold" color="notice" style={styles.subheading}>
                        Happy hour
                    </Text>
                    <HoursLines label="Happy hour" lines={happyLines} />
                </>
            )}
            {editable && place.checkedOn ? (
                <WithAside
                    aside={
                        hasHours && (
                            <Button compact kind="plain" title="Edit hours" onPress={edit} style={styles.edit} />
                        )
                    }
                    style={styles.checked}>
                    <Text variant="secondary">{formatCheckedOn(place.checkedOn)}</Text>
                </WithAside>
            ) : null}
        </>
    );
}
