@font-face {
  font-family: 'Playfair Display';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/playfair-display/files/playfair-display-latin-600-normal.woff2');
}

@font-face {
  font-family: 'Source Sans 3';
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/source-sans-3/files/source-sans-3-latin-400-normal.woff2');
}

@font-face {
  font-family: 'Source Sans 3';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/source-sans-3/files/source-sans-3-latin-600-normal.woff2');
}

:root {
  --backdrop: #efe6d8;
  --background: #faf7f2;
  --surface: #fff;
  --text-primary: #3a2518;
  --text-secondary: #6b5740;
  --accent: #e8845c;
  --on-accent: #1c1410;
  --accent-text: #9c4523;
  --border: #3a251826;
  color-scheme: only light;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--backdrop);
  color: var(--text-primary);
  font:
    1.0625rem/1.4 'Source Sans 3',
    system-ui,
    sans-serif;
}

h1,
h2 {
  font:
    600 1.625rem/1.2 'Playfair Display',
    Georgia,
    serif;
  font-variant-numeric: lining-nums;
  overflow-wrap: anywhere;
}

p {
  color: var(--text-secondary);
}

header {
  display: flex;
  flex-wrap: wrap;
  column-gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: 56px;
  padding: env(safe-area-inset-top) 20px 0;
}

.wordmark {
  display: grid;
  gap: 1px;
  font:
    600 1.0625rem/1.2 'Playfair Display',
    Georgia,
    serif;
}

.wordmark::after {
  content: '';
  height: 7px;
  border: solid var(--accent-text);
  border-width: 0 1px;
  background: linear-gradient(var(--accent-text) 0 0) center / 100% 1px no-repeat;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  transition:
    scale 120ms,
    filter 120ms;
}

.button:hover {
  filter: brightness(0.97);
}

.button:active {
  scale: 0.97;
}

.button:disabled {
  opacity: 0.6;
  cursor: progress;
}

.button.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}

svg {
  flex: none;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.notice {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 12px;
  padding: 20px 28px 72px;
  text-align: center;
}

.notice p {
  max-width: 21rem;
  text-wrap: balance;
}

.notice .button {
  min-width: 180px;
  margin-top: 12px;
}

.notice svg {
  width: min(220px, 32vh);
  margin-bottom: 12px;
  color: var(--text-secondary);
}

progress {
  width: 180px;
  height: 4px;
  overflow: hidden;
  border: 0;
  border-radius: 2px;
  background: var(--border);
  appearance: none;
}

progress:indeterminate {
  background: linear-gradient(var(--accent-text) 0 0) 0 / 35% no-repeat var(--border);
  animation: sweep 1s ease-in-out infinite alternate;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--accent-text);
  transition: width 200ms;
}

progress::-moz-progress-bar {
  background: var(--accent-text);
}

progress:indeterminate::-moz-progress-bar {
  background: none;
}

@keyframes sweep {
  to {
    background-position: 100%;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
