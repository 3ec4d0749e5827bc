/* global document, navigator */

// The page is the same for everyone, so that it can be cached. This points Directions at the phone's own maps app.

const directions = document.getElementById('directions');

if (/iPhone|iPad|Macintosh/.test(navigator.userAgent)) {
    directions.href = directions.dataset.apple;
} else if (/Android/.test(navigator.userAgent)) {
    directions.href = directions.dataset.android;
}
