* {
  box-sizing: border-box;
  margin: 0;
}

html {
  height: 100%;
  color-scheme: dark;
  font:
    max(100%, 2.6vmin) / 1.3 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

/* While a phone turns, the face has its old size. If that overflowed, the browser would zoom. */
body {
  display: flex;
  flex-direction: column;
  height: 100%;
  padding: 2.5vmin 2.5vmin 1vmin;
  contain: strict;
  touch-action: manipulation;
}

[hidden],
.has-timer #message,
body:not(.has-timer) :is(header, #face, footer),
body:not(.can-control) .control,
body:not(.is-stopped) .when-stopped,
.is-stopped .when-running,
[aria-pressed='true'] .when-off,
[aria-pressed='false'] .when-on {
  display: none !important;
}

header,
aside,
#face p,
#buttons,
button,
a {
  display: flex;
  align-items: center;
  justify-content: center;
}

/* The name, and the warning about the clock */

header {
  flex-wrap: wrap;
  gap: 0 0.75rem;
  padding: 0 0.5rem;
}

.can-control header {
  margin-bottom: 1vmin;
}

/* The line is high enough for scripts such as Telugu, whose letters reach far below it. */
#name {
  font-size: 1.15rem;
  line-height: 1.8;
  overflow-wrap: anywhere;
}

#total {
  flex: auto;
}

aside {
  flex-wrap: wrap;
  text-align: center;
}

/* The face */

main {
  position: relative;
  display: grid;
  flex: 1;
  place-content: center;
}

#face,
#face :is(div, svg, p) {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  overflow: visible;
  white-space: pre;
}

/* A glow reaches past the face, and must not take the taps of the buttons there. */
#face > * {
  pointer-events: none;
}

/* What the face draws, as text. It is contained, so that its ticks don't lay the page out again. */
.unseen {
  position: absolute;
  left: -9999px;
  width: 1px;
  height: 1px;
  contain: strict;
  white-space: pre;
}

#message {
  max-width: 28rem;
  padding: 1rem;
  line-height: 1.5;
  text-align: center;
  text-wrap: balance;
}

#message h1 {
  color: #ffb000;
}

/* The progress bar */

#bar {
  position: relative;
  margin: 0.9rem 0.5rem 0.4rem;
}

#bar::after {
  content: '';
  position: absolute;
  inset: -0.25rem auto -0.25rem var(--position);
  width: 0.15rem;
  border-radius: 1rem;
  background: currentColor;
}

#stripes {
  display: flex;
  height: 0.4rem;
  mask: linear-gradient(to right, #000 var(--position), #0008 0);
}

#stripes div {
  background: linear-gradient(to left, transparent min(0.15rem, 30%), currentColor 0);
}

/* The caption and the buttons */

footer {
  display: grid;
  grid-auto-rows: minmax(2.75rem, auto);
  align-items: center;
  text-align: center;
}

#status {
  margin-right: 0.25rem;
}

#sound-hint {
  display: block;
}

button,
a {
  flex: none;
  height: 2.75rem;
  padding: 0 0.65rem;
  border: 0;
  border-radius: 2rem;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-decoration: underline;
}

button:enabled,
.can-control #face {
  cursor: pointer;
}

a {
  padding: 0 1rem;
  text-decoration: none;
}

a,
#toggle {
  background: #8884;
}

#toggle {
  padding: 0 1.75rem;
}

button:disabled,
:is(button, a):active {
  opacity: 0.4;
}

button svg {
  width: 1.45rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

#toggle svg {
  fill: currentColor;
}

#buttons {
  gap: 0.5rem;
}

/* The buttons don't fade under the keyboard's focus, or while the timer waits for one of them. */
#buttons:focus-within,
#open-in-app:focus-visible,
.is-stopped :is(#buttons, #open-in-app) {
  opacity: 1 !important;
}

@media (hover: hover) {
  button:enabled:hover {
    background: #8884;
  }
}

@media (orientation: portrait) {
  .can-control #name {
    width: 100%;
  }
}

@media (orientation: landscape) {
  footer {
    grid-template-columns: 1fr auto 1fr;
  }

  footer p {
    grid-column: 2;
  }

  #buttons {
    justify-self: end;
  }
}
