import {View} from 'react-native';
import {useCurrentArea} from '../../hooks/areas/useCurrentArea';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useAccountSettings} from '../../hooks/session/useAccountSettings';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import OfflineBanner from '../OfflineBanner';
import PageIntro from '../PageIntro';
import ScrollPage from '../ScrollPage';
import HomeAreaRows from '../settings/HomeAreaRows';
import SkeletonRows from '../SkeletonRows';

interface Props {
    onDone(): void;
}

const useStyles = themedStyles(colors => ({
    rows: {flexGrow: 1, marginHorizontal: -GUTTER, borderTopWidth: 1, borderColor: colors.line},
}));

export default function HomeAreaStep({onDone}: Props) {
    const styles = useStyles();
    const navigation = useNavigation();
    const {account, change} = useAccountSettings();
    const {status, area} = useCurrentArea();

    function consent(given: boolean) {
        change({homeAreaConsent: given, homeAreaName: given && area ? area.name : null});
    }

    return (
        <>
            <OfflineBanner message="You can set this later, in Settings." />
            <ScrollPage padded>
                <PageIntro
                    icon="home-city-outline"
                    title="Set a home area"
                    message="See your city’s specials and events, even while you’re away."
                />
                <View style={styles.rows}>
                    {status === 'looking' ? (
                        <SkeletonRows count={1} />
                    ) : (
                        <HomeAreaRows
                            consent={account.homeAreaConsent}
                            areaName={account.homeAreaName}
                            onConsent={consent}
                            onChoose={() => navigation.push('Settings/HomeArea')}
                        />
                    )}
                </View>
                <Button title="Start exploring" onPress={onDone} />
            </ScrollPage>
        </>
    );
}
