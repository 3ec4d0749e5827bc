const [WIDTH, HEIGHT] = [640, 360];
const FRAME_MS = 80;
const TABLES = [110, 320, 530];
const COATS = ['#7B3F98', '#1B827C', '#B23A48', '#3D5A9E'];

function drawRoom(pen: CanvasRenderingContext2D, seconds: number): void {
    function shape(color: string, x: number, y: number, width: number, height: number, radii: number | number[] = 0) {
        pen.fillStyle = color;
        pen.beginPath();
        pen.roundRect(x - width / 2, y, width, height, radii);
        pen.fill();
    }
    function person(coat: string, x: number, y: number, height: number) {
        shape(coat, x, y + 30, 42, height, [18, 18, 6, 6]);
        shape('#E3AE85', x, y, 28, 28, 14);
    }

    shape('#3A2634', WIDTH / 2, 0, WIDTH, HEIGHT);
    shape('#5C3B2E', WIDTH / 2, 250, WIDTH, 110);
    [215, 425].forEach(x => shape('#232A52', x, 60, 100, 120, [50, 50, 4, 4]));
    person('#F2F0FA', ((seconds * 45) % (WIDTH + 80)) - 40, 135, 100);
    TABLES.forEach((x, table) => {
        shape('#1C1830', x, 0, 2, 72);
        shape('#FFD27A22', x, 36, 110, 110, 55);
        shape('#FFC24B', x, 70, 52, 26, [26, 26, 2, 2]);
        [-62, 62].forEach((side, seat) => {
            const sway = 3 * Math.sin(seconds * 1.5 + table * 2 + seat);
            person(COATS[(table + seat * 2) % COATS.length] ?? '', x + side + sway, 205, 75);
        });
        shape('#2A1B18', x, 270, 10, 56);
        shape('#C98B52', x, 262, 104, 12, 6);
        [-22, 22].forEach(side => shape('#FFFFFF', x + side, 250, 26, 12, [0, 0, 12, 12]));
    });
}

/** Plays a drawn dining room, for the demo town's live cameras. Gives the function that stops it. */
export function filmDiningRoom(player: HTMLVideoElement): () => void {
    const canvas = Object.assign(document.createElement('canvas'), {width: WIDTH, height: HEIGHT});
    const pen = canvas.getContext('2d');
    const timer = setInterval(() => pen && drawRoom(pen, performance.now() / 1000), FRAME_MS);
    player.srcObject = canvas.captureStream();
    return () => clearInterval(timer);
}
