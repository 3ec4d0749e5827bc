import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {useScreen} from '../../hooks/navigation/useScreen';
import type {Question} from '../../services/navigation/dialogs';
import {GUTTER} from '../../styles/tokens';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';
import Text from '../Text';
import ConfirmDialog from './ConfirmDialog';

const styles = StyleSheet.create({
    message: {paddingHorizontal: GUTTER, paddingBottom: 8},
});

function Asking({question}: {question: Question}) {
    const [visible, setVisible] = useState(true);
    const answer = useRef<number | null>(null);

    function close(chosen: number | null) {
        if (visible) {
            answer.current = chosen;
            setVisible(false);
        }
    }

    const shared = {visible, onClosed: () => question.settle(answer.current)};
    if (question.kind === 'confirmation') {
        return <ConfirmDialog {...question} {...shared} onAnswer={confirmed => close(confirmed ? 0 : null)} />;
    }
    return (
        <Sheet {...shared} title={question.title} onClose={() => close(null)}>
            {question.message ? (
                <Text color="muted" style={styles.message}>
                    {question.message}
                </Text>
            ) : null}
            {question.options.map(({title, subtitle, icon, destructive}, index) => (
                <MenuRow
                    key={index}
                    {...{title, subtitle, icon, destructive}}
                    accessory={null}
                    onPress={() => close(index)}
                />
            ))}
        </Sheet>
    );
}

/** Shows the screen's dialogs, one at a time. */
export default function DialogHost() {
    const question = useStore(useScreen().dialogs.store, state => state.questions[0]);
    return question ? <Asking key={question.id} question={question} /> : null;
}
