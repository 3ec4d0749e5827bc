import {StyleSheet} from 'react-native';
import type {AreaChoice} from '../../hooks/happening/useAreaChoice';
import {GUTTER} from '../../styles/tokens';
import SegmentedControl from '../SegmentedControl';

interface Props {
    choice: AreaChoice;
    offersHome: boolean;
    onChange(choice: AreaChoice): void;
}

const CHOICES = [
    {value: 'around', title: 'Around me'},
    {value: 'home', title: 'Home area'},
    {value: 'elsewhere', title: 'Elsewhere'},
] as const;

const styles = StyleSheet.create({
    switcher: {marginHorizontal: GUTTER, marginVertical: 10},
});

export default function AreaSwitcher({choice, offersHome, onChange}: Props) {
    return (
        <SegmentedControl<AreaChoice>
            label="Area"
            options={CHOICES.filter(({value}) => offersHome || value !== 'home')}
            value={choice}
            onChange={onChange}
            style={styles.switcher}
        />
    );
}
