import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {PALETTES} from '../../styles/tokens';

const {brand, background, line, stars} = PALETTES.light;

interface Props {
    size: number;
    /** Draws the app icon's square behind it. */
    tiled?: boolean;
}

/** A plate whose knife and fork stand at seven o'clock, as in assets/brand/logo.svg. */
export default function Logo({size, tiled}: Props) {
    return (
        <Svg width={size} height={size} viewBox={tiled ? '0 0 120 120' : '17 17 86 86'} aria-hidden>
            {tiled && <Rect width={120} height={120} rx={27} fill={brand} />}
            <Circle cx={60} cy={60} r={43} fill={background} />
            <Circle cx={60} cy={60} r={35} fill="none" stroke={line} strokeWidth={2} />
            <Path d="M57.5 60V29c5.5 2 7.5 9 7.5 18h-2.5v13z" fill={brand} />
            <G transform="rotate(210 60 60)" fill="none" stroke={stars} strokeLinecap="round">
                <Path d="M60 60V46" strokeWidth={4.5} />
                <Path d="M55 33v7a5 5 0 0 0 10 0v-7M60 33v12" strokeWidth={2.6} />
            </G>
            <Circle cx={60} cy={60} r={4.5} fill={brand} />
        </Svg>
    );
}
