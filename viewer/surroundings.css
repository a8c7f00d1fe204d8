html {
  font-family: system-ui, sans-serif;
}

main {
  display: grid;
  place-content: center;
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
}

#status {
  flex: 1;
  padding-left: 0.5rem;
  font-size: 1.25rem;
  font-weight: 600;
}

#clock {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  order: -1;
  width: 100%;
  text-align: center;
}

/* With no timer, there is nothing to correct. */
body:has(#notice-title:not(:empty)) #clock {
  display: none;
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

@media (hover: hover) {
  button:hover {
    background: #8884;
  }

  /* On a projector the buttons stay away until the pointer or the keyboard comes for them. */
  :fullscreen footer:not(:hover) > button:not(:focus-visible) {
    opacity: 0;
    transition: opacity 1s 2s;
  }
}
