import {StyleSheet} from 'react-native';
import {GUTTER} from '../../styles/tokens';

export const COLUMNS = 3;
const HALF_GAP = 3;

export const GRID = StyleSheet.create({
    edges: {padding: GUTTER - HALF_GAP},
    edgeToEdge: {marginHorizontal: HALF_GAP - GUTTER},
    rows: {flexDirection: 'row', flexWrap: 'wrap'},
    column: {width: '33.33%'},
    cell: {padding: HALF_GAP},
});
