const JPEG_START = 0xffd8;
const EXIF_MARKER = 0xffe1;
const SCAN_MARKER = 0xffda;
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN = 0x4949;
const ORIENTATION_TAG = 0x0112;
const TIFF_OFFSET = 10;
const ENTRY_SIZE = 12;

function findExif(file: ArrayBuffer): ArrayBuffer | undefined {
    const view = new DataView(file);
    if (view.getUint16(0) !== JPEG_START) {
        return undefined;
    }
    for (let at = 2; view.getUint16(at) !== SCAN_MARKER; at += 2 + view.getUint16(at + 2)) {
        if (view.getUint16(at) === EXIF_MARKER && view.getUint32(at + 4) === EXIF_SIGNATURE) {
            return file.slice(at, at + 2 + view.getUint16(at + 2));
        }
    }
    return undefined;
}

function markUpright(exif: ArrayBuffer): ArrayBuffer {
    const tiff = new DataView(exif, TIFF_OFFSET);
    const little = tiff.getUint16(0) === LITTLE_ENDIAN;
    const directory = tiff.getUint32(4, little);
    for (let index = 0; index < tiff.getUint16(directory, little); index++) {
        const entry = directory + 2 + index * ENTRY_SIZE;
        if (tiff.getUint16(entry, little) === ORIENTATION_TAG) {
            tiff.setUint16(entry + 8, 1, little);
        }
    }
    return exif;
}

/** Copies the original's EXIF, GPS included, into an upright JPEG, as react-native-compressor does on a phone. */
export async function withExifOf(original: Blob, jpeg: Blob): Promise<Blob> {
    const exif = findExif(await original.arrayBuffer());
    return exif ? new Blob([jpeg.slice(0, 2), markUpright(exif), jpeg.slice(2)]) : jpeg;
}
