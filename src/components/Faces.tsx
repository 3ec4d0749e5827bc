import type {Person} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import Avatar from './Avatar';

interface Props {
    people: Person[];
    size: number;
    /** The colour of the ring that separates each face from the one under it. */
    ring: string;
}

const styles = StyleSheet.create({
    faces: {flexDirection: 'row'},
    face: {marginRight: -6, borderWidth: 2},
});

export default function Faces({people, size, ring}: Props) {
    return (
        <View style={styles.faces}>
            {people.map(person => (
                <View key={person.id} style={[styles.face, {borderRadius: size, borderColor: ring}]}>
                    <Avatar person={person} size={size} />
                </View>
            ))}
        </View>
    );
}
