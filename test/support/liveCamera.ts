import {join} from 'node:path';
import {range} from 'es-toolkit';
import express from 'express';
import {ROOT} from '../../dev/folders';

// Eight seconds of ffmpeg's test pattern, in VP9 because some builds of Chromium lack H.264:
//   ffmpeg -f lavfi -i testsrc=size=128x72:rate=5:duration=8 -c:v libvpx-vp9 -pix_fmt yuv420p -crf 55 -b:v 0 -g 5 \
//     -f hls -hls_time 1 -hls_segment_type fmp4 -hls_segment_filename %d.m4s -hls_list_size 0 unused.m3u8
const SEGMENTS_FOLDER = join(ROOT, 'test/support/camera');

export const PLAYLIST_PATH = '/camera/live.m3u8';

/** A live HLS stream that has filmed `seconds` so far, at most eight. It answers 404 while `dead`. */
export function createLiveCamera(seconds: number) {
    const camera = {seconds, dead: false, routes: express.Router()};
    camera.routes
        .use('/camera', (_request, response, next) => (camera.dead ? response.sendStatus(404) : next()))
        .get(PLAYLIST_PATH, (_request, response) => {
            const head = ['#EXTM3U', '#EXT-X-VERSION:7', '#EXT-X-TARGETDURATION:1', '#EXT-X-MAP:URI="init.mp4"'];
            const segments = range(camera.seconds).map(second => `#EXTINF:1,\n${second}.m4s`);
            response.type('m3u8').send([...head, ...segments, ''].join('\n'));
        })
        .use('/camera', express.static(SEGMENTS_FOLDER));
    return camera;
}
