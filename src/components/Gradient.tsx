import {useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

interface Props {
    stops: {offset: number; color: string}[];
    /** Runs from corner to corner instead of top to bottom. */
    slanted?: boolean;
}

/** Fills its parent, behind its later siblings. */
export default function Gradient({stops, slanted}: Props) {
    const id = useId();
    return (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
            <Defs>
                <LinearGradient id={id} x1={0} y1={0} x2={slanted ? 1 : 0} y2={1}>
                    {stops.map(({offset, color}) => (
                        <Stop key={offset} offset={offset} stopColor={color} />
                    ))}
                </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
    );
}
