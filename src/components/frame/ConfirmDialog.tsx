import {ScrollView, View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import type {Confirmation} from '../../services/navigation/dialogs';
import Button from '../Button';
import Popup from '../Popup';
import Text from '../Text';

interface Props extends Confirmation {
    visible: boolean;
    onAnswer(confirmed: boolean): void;
    onClosed(): void;
}

const useStyles = themedStyles(colors => ({
    dialog: {
        width: '86%',
        maxWidth: 340,
        maxHeight: '86%',
        padding: 20,
        borderRadius: 20,
        backgroundColor: colors.floating,
    },
    content: {gap: 8},
    buttons: {gap: 8, marginTop: 12},
}));

export default function ConfirmDialog({visible, onAnswer, onClosed, ...question}: Props) {
    const styles = useStyles();
    const {title, message, confirmTitle, cancelTitle = 'Cancel', destructive} = question;
    return (
        <Popup {...{visible, title, onClosed}} onClose={() => onAnswer(false)} style={styles.dialog}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                <Text role="heading" variant="heading">
                    {title}
                </Text>
                {message ? <Text color="muted">{message}</Text> : null}
                <View style={styles.buttons}>
                    <Button
                        kind={destructive ? 'danger' : 'primary'}
                        title={confirmTitle}
                        onPress={() => onAnswer(true)}
                    />
                    <Button kind="tinted" title={cancelTitle} onPress={() => onAnswer(false)} />
                </View>
            </ScrollView>
        </Popup>
    );
}
