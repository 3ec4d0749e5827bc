import {range} from 'es-toolkit';
import {View} from 'react-native';
import Loading from '../Loading';
import {COLUMNS, GRID} from './grid';
import PhotoFrame from './PhotoFrame';

interface Props {
    rows: number;
}

export default function GridSkeleton({rows}: Props) {
    return (
        <Loading style={[GRID.edges, GRID.rows]}>
            {range(rows * COLUMNS).map(cell => (
                <View key={cell} style={[GRID.column, GRID.cell]}>
                    <PhotoFrame />
                </View>
            ))}
        </Loading>
    );
}
