<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" id="theme-color" />
    <title>Dot Matrix Timer</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./style.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <main>
      <div id="face" aria-hidden="true"></div>
      <h1 id="label" class="unseen" aria-live="polite"></h1>
      <p id="time" class="unseen" role="timer"></p>
      <div id="notice" role="alert">
        <h1 id="notice-title"></h1>
        <p id="notice-text"></p>
      </div>
    </main>
    <footer>
      <p id="status" role="status"></p>
      <p id="clock" aria-live="polite"></p>
      <button id="chime" aria-pressed="false" hidden>
        <svg viewBox="0 0 24 24">
          <path d="M4 17h16l-2-3V9A6 6 0 0 0 6 9v5zm6 4h4" />
          <path class="when-off" d="m3 3 18 18" />
        </svg>
      </button>
      <button id="full-screen" aria-pressed="false" hidden>
        <svg viewBox="0 0 24 24">
          <path class="when-off" d="M4 9V4h5m6 0h5v5m0 6v5h-5m-6 0H4v-5" />
          <path class="when-on" d="M4 9h5V4m6 0v5h5m0 6h-5v5m-6 0v-5H4" />
        </svg>
      </button>
    </footer>
  </body>
</html>
