import {creditsFor} from '@sevenish/contract';
import {useMemo, type ComponentType, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {MapProps} from '../../definitions/Views';
import {panelTops, type PanelStop} from '../../entities/panelStops';
import type {Explore} from '../../hooks/explore/useExplore';
import {useMeasuredHeight} from '../../hooks/layout/useMeasuredHeight';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Chip from '../Chip';
import Text from '../Text';
import ControlsBackdrop from './ControlsBackdrop';
import Panel from './Panel';
import ResultsMap from './ResultsMap';

interface Props {
    Map: ComponentType<MapProps>;
    explore: Explore;
    stop: PanelStop;
    onStop(stop: PanelStop): void;
    controls: ReactNode;
    locateButton: ReactNode;
    header: ReactNode;
    children: ReactNode;
}

const useStyles = themedStyles(colors => ({
    screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.raised},
    overMap: {pointerEvents: 'box-none'},
    searchHere: {alignSelf: 'center'},
    locate: {alignSelf: 'flex-end', marginBottom: GUTTER},
    credit: {
        marginTop: -10,
        marginBottom: 4,
        paddingHorizontal: 5,
        borderRadius: 4,
        fontSize: 10,
        backgroundColor: colors.floating,
    },
}));

/** The map, with the controls floating over its top and the panel over its bottom. */
export default function MapLayout({Map, explore, stop, onStop, controls, locateButton, header, children}: Props) {
    const styles = useStyles();
    const [screenHeight, measureScreen] = useMeasuredHeight(useWindowDimensions().height - 80);
    const [controlsHeight, measureControls] = useMeasuredHeight(156);
    const [headerHeight, measureHeader] = useMeasuredHeight(54);
    const tops = useMemo(
        () => panelTops(screenHeight, controlsHeight, headerHeight),
        [screenHeight, controlsHeight, headerHeight],
    );
    const covered = screenHeight - tops[stop === 'low' ? 'low' : 'middle'];
    const padding = useMemo(() => ({top: controlsHeight, bottom: covered}), [controlsHeight, covered]);

    const {results, places, pannedTo, searchView} = explore;
    // A panned map stays while there is nowhere to search, as when the position has just been lost.
    const frame = explore.frame ?? pannedTo;
    return (
        <View style={styles.screen} onLayout={measureScreen}>
            {frame && (
                <ResultsMap
                    Map={Map}
                    search={explore}
                    places={results?.places ?? places}
                    ranked={places}
                    initialBox={frame}
                    padding={padding}
                />
            )}
            <View style={styles.overMap} onLayout={measureControls}>
                <ControlsBackdrop />
                {controls}
            </View>
            {pannedTo && stop !== 'high' && (
                <View style={styles.searchHere}>
                    <Chip floating icon="refresh" title="Search this area" onPress={searchView} />
                </View>
            )}
            <Panel
                screenHeight={screenHeight}
                tops={tops}
                stop={stop}
                onStop={onStop}
                rider={
                    <>
                        <View style={styles.locate}>{locateButton}</View>
                        {creditsFor(places).length > 0 && (
                            <Text variant="caption" allowFontScaling={false} style={styles.credit}>
                                {creditsFor(places)
                                    .map(({name}) => `© ${name}`)
                                    .join(' ')}
                            </Text>
                        )}
                    </>
                }
                header={header}
                onHeaderLayout={measureHeader}>
                {children}
            </Panel>
        </View>
    );
}
