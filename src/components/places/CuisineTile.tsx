import {useTheme} from '@rneui/themed';
import {cuisineLook, TILE_TINTS, type Cuisine} from '@sevenish/contract';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Icon from '../Icon';

interface Props {
    cuisines: readonly Cuisine[];
    height: number;
    style?: StyleProp<ViewStyle>;
}

const ICON_SHARE = 0.45;

const styles = StyleSheet.create({
    tile: {alignItems: 'center', justifyContent: 'center'},
});

/** Shown instead of a photo, for a place that has none. */
export default function CuisineTile({cuisines, height, style}: Props) {
    const {icon, tint} = cuisineLook(cuisines);
    const {ink, ground} = TILE_TINTS[tint][useTheme().theme.mode];
    return (
        <View style={[styles.tile, {height, backgroundColor: ground}, style]}>
            <Icon name={icon} size={Math.round(height * ICON_SHARE)} style={{color: ink}} />
        </View>
    );
}
