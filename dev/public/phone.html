<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Sevenish</title>
        <link rel="icon" href="/static/logo.svg" />
        <link rel="stylesheet" href="leaflet/leaflet.css" />
        <link rel="stylesheet" href="phone.css" />
    </head>
    <body>
        <div id="root"></div>
        <script
            src="phone.js"
            onerror="
                fetch(this.src)
                    .then(reply => reply.json())
                    .then(({message}) => root.append(message))
            "></script>
    </body>
</html>
