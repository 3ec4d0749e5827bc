import {Skeleton} from '@rneui/themed';
import type {DimensionValue} from 'react-native';

interface Props {
    width?: DimensionValue;
    height: number;
    radius?: number;
}

/** One grey shape of a skeleton. It goes inside `Loading`. */
export default function Bone({width = '100%', height, radius = 6}: Props) {
    return <Skeleton aria-hidden animation="none" height={height} style={{width, borderRadius: radius}} />;
}
