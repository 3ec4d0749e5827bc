import type {Person} from '@sevenish/contract';
import {sumBy} from 'es-toolkit';
import {StyleSheet, Text, View} from 'react-native';
import {initialsOf} from '../entities/initials';
import {FIXED_COLORS, FONTS} from '../styles/tokens';
import Picture from './Picture';

interface Props {
    person: Pick<Person, 'displayName'> & Partial<Person>;
    size?: number;
}

const styles = StyleSheet.create({
    circle: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
    initials: {fontFamily: FONTS.bold, color: FIXED_COLORS.white},
});

function colorFor(name: string) {
    const {avatars} = FIXED_COLORS;
    return avatars[sumBy(Array.from(name), letter => letter.charCodeAt(0)) % avatars.length];
}

/** The initials show until the photo has loaded, and stay when there is none. */
export default function Avatar({person: {displayName, photoUrl}, size = 44}: Props) {
    const shape = {width: size, height: size, borderRadius: size / 2, backgroundColor: colorFor(displayName)};
    return (
        <View aria-hidden style={[styles.circle, shape]}>
            <Text allowFontScaling={false} style={[styles.initials, {fontSize: size * 0.38}]}>
                {initialsOf(displayName)}
            </Text>
            {photoUrl ? <Picture url={photoUrl} style={StyleSheet.absoluteFill} /> : null}
        </View>
    );
}
