import {useMemo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {encode} from 'uqr';
import {FIXED_COLORS} from '../../styles/tokens';

// The blank margin that a scanner needs on each side.
const CLEAR_MODULES = 4;

function draw(text: string) {
    const {size, data} = encode(text, {ecc: 'M', border: CLEAR_MODULES});
    const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
    return {viewBox: `0 0 ${size} ${size}`, path: squares.join('')};
}

export default function QrCode({text, side}: {text: string; side: number}) {
    const {viewBox, path} = useMemo(() => draw(text), [text]);
    return (
        <Svg width={side} height={side} viewBox={viewBox}>
            <Path d={path} fill={FIXED_COLORS.ink} />
        </Svg>
    );
}
