* {
  box-sizing: border-box;
  margin: 0;
}

html {
  height: 100%;
  background: #000;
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
}

#face,
#face * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

/* What the face draws, as text. Off screen and contained, its ticks leave the page alone. */
.unseen {
  position: absolute;
  left: -9999px;
  width: 1px;
  height: 1px;
  contain: strict;
  white-space: pre;
}

/* Room for the buttons, so that the face stays put when they arrive. */
footer {
  min-height: 2.75rem;
  margin-top: 1vmin;
}
