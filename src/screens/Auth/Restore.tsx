import {StyleSheet, View} from 'react-native';
import EveningSky from '../../components/auth/EveningSky';
import Logo from '../../components/auth/Logo';
import type {ScreenOptions} from '../../definitions/Navigator';

export const options: ScreenOptions = {topBar: {hidden: true}, lightStatusBar: true};

const styles = StyleSheet.create({
    centre: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default function Restore() {
    return (
        <EveningSky>
            <View accessible role="img" aria-label="Sevenish" style={styles.centre}>
                <Logo size={96} />
            </View>
        </EveningSky>
    );
}
