<!doctype html>
<html lang="zh">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>错题本 Mistake Notebook</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        /* Questions are Chinese in either language, and get the system's Chinese face. */
        -webkit-locale: "zh-CN";
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* On a phone a covered screen or tab takes no focus. A browser has to be told, once the transition is over. */
      #root div[aria-hidden="true"]:has(button, [tabindex]) {
        visibility: hidden;
        transition: visibility 0s 250ms;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
