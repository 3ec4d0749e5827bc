// Stands in for react-native-maps.
import {useImperativeHandle} from 'react';
import {Pressable, View} from 'react-native';

export const animateToRegion = jest.fn();

export const Marker = Pressable;

export default function MapView({ref, ...props}) {
    useImperativeHandle(ref, () => ({animateToRegion}));
    return <View testID="map" {...props} />;
}
