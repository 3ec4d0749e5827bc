import {TOO_YOUNG_MESSAGE, type Onboarding as Answers} from '@sevenish/contract';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import AboutYouStep from '../../components/auth/AboutYouStep';
import HomeAreaStep from '../../components/auth/HomeAreaStep';
import LocationStep from '../../components/auth/LocationStep';
import StepBar from '../../components/auth/StepBar';
import EmptyState from '../../components/EmptyState';
import ScrollPage from '../../components/ScrollPage';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useScreen} from '../../hooks/navigation/useScreen';
import {useServices} from '../../hooks/useServices';
import {isRefusal} from '../../services/api/errors';

export const options: ScreenOptions = {topBar: {hidden: true}};

const STEPS = ['aboutYou', 'location', 'homeArea'] as const;

const styles = StyleSheet.create({
    page: {flex: 1},
});

export default function Onboarding() {
    const {session} = useServices();
    const {mayLeave} = useScreen();
    const step = useStore(session.store, state => state.step ?? 'aboutYou');
    const [refused, setRefused] = useState(false);

    async function signUp(answers: Answers) {
        try {
            await session.signUp(answers);
        } catch (error) {
            if (!isRefusal(error, 'UNDER_13')) {
                throw error;
            }
            setRefused(true);
        }
    }

    async function cancel() {
        if (await mayLeave()) {
            await session.signOut();
        }
    }

    if (refused) {
        return (
            <ScrollPage>
                <EmptyState
                    icon="cake-variant-outline"
                    title={TOO_YOUNG_MESSAGE}
                    message="No account was made, and nothing that you entered has been kept."
                    action={{title: 'Back to the start', onPress: session.signOut}}
                />
            </ScrollPage>
        );
    }
    return (
        <SafeAreaView edges={['top']} style={styles.page}>
            <StepBar
                step={STEPS.indexOf(step) + 1}
                steps={STEPS.length}
                onCancel={step === 'aboutYou' ? cancel : undefined}
            />
            {step === 'aboutYou' && <AboutYouStep suggestedName={session.suggestedName()} onSubmit={signUp} />}
            {step === 'location' && <LocationStep onDone={() => session.reachStep('homeArea')} />}
            {step === 'homeArea' && <HomeAreaStep onDone={session.finishOnboarding} />}
        </SafeAreaView>
    );
}
