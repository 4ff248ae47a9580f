<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Floornote preview</title>
    <style>
      body {
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 12px;
        height: 100vh;
        margin: 0 24px;
        background: #f6f7fb;
        color: #0f2b5b;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      h1,
      p {
        margin: 0;
      }
      a {
        margin-top: 12px;
        padding: 14px 24px;
        border-radius: 16px;
        background: #000080;
        color: #fff;
        font-weight: 700;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <h1>Floornote is open in another tab</h1>
    <p>The preview runs in one tab at a time.</p>
    <a href="/">Use it here</a>
    <script>
      document.querySelector("a").search = location.search;
    </script>
  </body>
</html>
