import {fireEvent, render, screen} from '@testing-library/react-native';
import NativeVideo from './NativeVideo';

jest.mock('react-native-video', () => 'Video');

test('plays without sound, and reports progress and failure', () => {
    const props = {url: 'https://camera.example/room.m3u8', onProgress: jest.fn(), onError: jest.fn()};
    render(<NativeVideo {...props} paused={false} />);
    expect(screen.root.props).toMatchObject({source: {uri: props.url}, muted: true, paused: false});
    fireEvent(screen.root, 'progress', {currentTime: 1});
    fireEvent(screen.root, 'error', {error: {code: -1001}});
    expect(props.onProgress.mock.calls).toEqual([[]]);
    expect(props.onError.mock.calls).toEqual([[]]);
});

test('a report of the same moment is a stall, and no progress', () => {
    const onProgress = jest.fn();
    render(<NativeVideo url="https://camera.example/room.m3u8" onProgress={onProgress} />);
    [0, 1, 2, 2, 2].forEach(currentTime => fireEvent(screen.root, 'progress', {currentTime}));
    expect(onProgress).toHaveBeenCalledTimes(2);
});
