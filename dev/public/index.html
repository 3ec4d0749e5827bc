<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Sevenish preview</title>
        <link rel="icon" href="/static/logo.svg" />
        <link rel="stylesheet" href="/static/site.css" />
        <link rel="stylesheet" href="panel.css" />
    </head>
    <body>
        <div id="root"></div>
        <script src="panel.js"></script>
    </body>
</html>
