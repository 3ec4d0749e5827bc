<!doctype html>
<html lang="en">
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Returning to Sevenish</title>
</html>
