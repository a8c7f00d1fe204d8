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
    <header>
      <h1 id="name" dir="auto"></h1>
      <p id="total" class="control"></p>
      <a id="open-in-app" class="control"></a>
    </header>
    <aside aria-live="polite">
      <span id="clock-error"></span>
      <button id="correct-clock" hidden></button>
    </aside>
    <main>
      <div id="face" aria-hidden="true"></div>
      <h2 id="label" class="unseen" aria-live="polite"></h2>
      <p id="time" class="unseen" role="timer"></p>
      <div id="message" role="alert">
        <h1 id="message-title"></h1>
        <p id="message-text"></p>
      </div>
    </main>
    <div id="bar" hidden><div id="stripes"></div></div>
    <footer>
      <p>
        <b id="status" role="status"></b>
        <span id="caption"></span>
        <b id="sound-hint" aria-live="polite"></b>
      </p>
      <div id="buttons">
        <button id="reset" class="control" aria-keyshortcuts="R">
          <svg viewBox="0 0 24 24"><path d="M4 4v5h5M4.5 9a8 8 0 1 1 0 6" /></svg>
        </button>
        <button id="toggle" class="control" aria-keyshortcuts="Space">
          <svg viewBox="0 0 24 24">
            <path class="when-stopped" d="M8 5v14l11-7z" />
            <path class="when-running" d="M7 5h3v14H7zm7 0h3v14h-3z" />
          </svg>
        </button>
        <button id="chime">
          <svg viewBox="0 0 24 24">
            <path d="M4 17h16l-2-3V9A6 6 0 0 0 6 9v5zm6 4h4" />
            <path class="when-off" d="m3 3 18 18" />
          </svg>
        </button>
        <button id="full-screen" aria-pressed="false">
          <svg viewBox="0 0 24 24">
            <path class="when-off" d="M4 9V4h5m6 0h5v5m0 6v5h-5m-6 0H4v-5" />
            <path class="when-on" d="M4 9h5V4m6 0v5h5m0 6h-5v5m-6 0v-5H4" />
          </svg>
        </button>
      </div>
    </footer>
  </body>
</html>
