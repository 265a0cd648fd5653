<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
    <title>错题本 Mistake Notebook</title>
  </head>
  <body>
    <iframe src="./app.html" title="Mistake Notebook" allow="camera; autoplay"></iframe>
    <aside>
      <h1>Inbox 短信</h1>
      <p>In development no SMS is sent. Sign in with any mobile number, and its code arrives here.</p>
      <ol id="inbox" aria-live="polite"></ol>
    </aside>
    <script type="module" src="./inbox.ts"></script>
  </body>
</html>
