import type {Box, Point} from '@sevenish/contract';
import type {ComponentType, ReactElement, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface MapMarker extends Point {
    /** A marker is drawn once, so one whose look changes needs a new key. */
    key: string;
    label: string;
    /** Centred on the point, unless it has an anchor. */
    element: ReactElement;
    /** The element's width, and how far from its left edge the point is. Such a marker is drawn over the others. */
    anchor?: {x: number; width: number};
    onPress?(): void;
}

export interface MapHandle {
    /** Moves the map until the whole box is in view. */
    show(box: Box): void;
}

export interface MapProps {
    ref?: Ref<MapHandle>;
    initialBox: Box;
    markers?: MapMarker[];
    /** The edges that other views cover, in points. Boxes describe what is left. */
    padding?: {top: number; bottom: number};
    /** Fires whenever the map comes to rest, whoever moved it. */
    onSettle?(box: Box): void;
    style?: StyleProp<ViewStyle>;
}

export interface VideoProps {
    url: string;
    paused: boolean;
    /** Fires while the video plays. A stall raises no error, and shows only as a gap in these calls. */
    onProgress(): void;
    onError(): void;
    style?: StyleProp<ViewStyle>;
}

export interface DatePickerProps {
    mode: 'date' | 'time';
    title: string;
    /** YYYY-MM-DD or HH:mm, as are the limits and the result. */
    value: string;
    min?: string;
    max?: string;
    onPick(value: string): void;
    onCancel(): void;
}

export interface Views {
    /** Absent on Android when there is no Google Maps key. */
    Map?: ComponentType<MapProps>;
    Video: ComponentType<VideoProps>;
    /** The system's picker, shown over the screen for as long as this is mounted. */
    DatePicker: ComponentType<DatePickerProps>;
}
