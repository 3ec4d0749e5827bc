import {ThemeProvider} from '@rneui/themed';
import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {createFailureCounts, FailuresContext} from '../../hooks/connection/useFailures';
import {ScreenContext} from '../../hooks/navigation/useScreen';
import {ServicesContext} from '../../hooks/useServices';
import type {Services} from '../../services/createServices';
import {createScreen} from '../../services/navigation/screen';
import {THEMES} from '../../styles/theme';
import {PALETTES} from '../../styles/tokens';
import CrashBoundary from './CrashBoundary';
import DialogHost from './DialogHost';
import NoticeHost from './NoticeHost';

interface Props {
    services: Services;
    componentId: string;
    /** When set, the screen empties at sign-out, so it never renders without an account. */
    needsUser: boolean;
    children: ReactNode;
}

const styles = StyleSheet.create({
    root: {flex: 1},
});

/** Each screen is a React root of its own, so each gets the same providers over the same services. */
export default function ScreenFrame({services, componentId, needsUser, children}: Props) {
    const mode = useColorScheme() === 'dark' ? 'dark' : 'light';
    const [screen] = useState(() => createScreen(services.platform.navigator, componentId));
    const [failureCounts] = useState(createFailureCounts);
    const allowed = useStore(services.session.store, state => !needsUser || state.user !== null);
    useEffect(() => screen.watch(), [screen]);
    return (
        <GestureHandlerRootView style={[styles.root, {backgroundColor: PALETTES[mode].background}]}>
            <ServicesContext value={services}>
                <QueryClientProvider client={services.queries}>
                    <ThemeProvider theme={THEMES[mode]}>
                        <SafeAreaProvider>
                            <ScreenContext value={screen}>
                                <CrashBoundary onRetry={() => services.queries.removeQueries({type: 'inactive'})}>
                                    <FailuresContext value={failureCounts}>{allowed && children}</FailuresContext>
                                </CrashBoundary>
                                <NoticeHost />
                                <DialogHost />
                            </ScreenContext>
                        </SafeAreaProvider>
                    </ThemeProvider>
                </QueryClientProvider>
            </ServicesContext>
        </GestureHandlerRootView>
    );
}
