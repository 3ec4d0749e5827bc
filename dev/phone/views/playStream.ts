import {noop, once} from 'es-toolkit';
import type HlsPlayer from 'hls.js';
import {PREVIEW_PATH} from '../../preview/api';

declare const Hls: typeof HlsPlayer;

// Fetched on first use, because bundling it would slow every build.
const loadHls = once(
    () =>
        new Promise((onload, onerror) => {
            const src = `${PREVIEW_PATH}/hls/hls.light.min.js`;
            document.head.append(Object.assign(document.createElement('script'), {src, onload, onerror}));
        }),
);

/** Plays an HLS stream through hls.js, since Firefox and older Chromium can't. Returns the function that stops it. */
export function playStream(player: HTMLVideoElement, url: string, onError: () => void): () => void {
    const playing = loadHls().then(() => {
        const hls = new Hls();
        hls.on(Hls.Events.ERROR, (_, {fatal}) => fatal && onError());
        hls.loadSource(url);
        hls.attachMedia(player);
        return hls;
    });
    playing.catch(onError);
    return () => playing.then(hls => hls.destroy(), noop);
}
