* {
  box-sizing: border-box;
  margin: 0;
}

html {
  height: 100%;
  background: #000;
  color: #bbb;
  font-family: system-ui, sans-serif;
  font-size: max(100%, 2vmin);
}

body {
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  height: 100%;
  padding: 2.5vmin 2.5vmin 1vmin;
  overflow: hidden;
}

main {
  position: relative;
  display: grid;
  place-content: center;
}

#face,
#face * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

/* What the face draws, as text. Containment keeps its change each second from laying out the page. */
.unseen {
  position: absolute;
  top: 0;
  left: 0;
  width: 1px;
  height: 1px;
  contain: strict;
  opacity: 0;
  white-space: pre;
}

#notice {
  max-width: 28rem;
  padding: 1rem;
  line-height: 1.5;
  text-align: center;
  text-wrap: balance;
}

#notice h1 {
  margin-bottom: 0.5rem;
  color: #ffb000;
}

footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  min-height: 2.75rem;
  margin-top: 1vmin;
}

#status {
  flex: 1;
  padding-left: 0.5rem;
  font-size: 1.25rem;
  font-weight: 600;
}

#clock {
  order: -1;
  width: 100%;
  text-align: center;
}

button {
  min-width: 2.75rem;
  height: 2.75rem;
  padding: 0 0.65rem;
  border: 0;
  border-radius: 2rem;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-decoration: underline;
  cursor: pointer;
}

button:hover,
button:active {
  background: #8884;
}

button:focus-visible {
  outline: 2px solid;
}

svg {
  display: block;
  width: 1.45rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

h1:empty,
[aria-pressed='true'] .when-off,
[aria-pressed='false'] .when-on {
  display: none;
}

/* On a projector the buttons stay away until the pointer or the keyboard comes for them. */
@media (hover: hover) {
  :fullscreen footer:not(:hover) > button:not(:focus-visible) {
    opacity: 0;
    transition: opacity 1s 2s;
  }
}
