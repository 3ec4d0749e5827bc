import {View, type DimensionValue} from 'react-native';
import {useColors} from '../hooks/theme/useColors';

interface Props {
    width?: DimensionValue;
    height: number;
    radius?: number;
}

/** One grey shape inside `Loading`. React Native Elements' Skeleton keeps animating after it unmounts. */
export default function SkeletonShape({width = '100%', height, radius = 6}: Props) {
    const shape = {width, height, borderRadius: radius, backgroundColor: useColors().line};
    return <View style={shape} />;
}
