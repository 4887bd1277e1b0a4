.app-link {
  display: none;
  padding: 12px 0;
  color: var(--accent-text);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}

[data-system='ios'] .app-link,
[data-system='android'] .app-link {
  display: block;
}

.model {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.stage {
  position: relative;
  flex: 1;
  min-height: 10rem;
  overflow: hidden;
}

model-viewer,
.poster,
.dimension-lines {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.poster {
  background: var(--backdrop);
  object-fit: contain;
}

.loading,
.hint {
  position: absolute;
  inset: auto 0 6px;
  display: grid;
  justify-items: center;
  gap: 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  pointer-events: none;
}

/* The width and depth lines meet at the bottom of the stage. */
.hint {
  inset: 4px 0 auto;
}

.dimension-lines {
  opacity: 0;
  pointer-events: none;
  transition: opacity 300ms;
}

.dimension-line {
  position: absolute;
  top: -5px;
  height: 10px;
  border: solid var(--text-secondary);
  border-width: 0 1px;
  background: linear-gradient(var(--text-secondary) 0 0) center / 100% 1px no-repeat;
  transform-origin: left;
}

.dimension-label {
  position: absolute;
  padding: 2px 8px;
  border-radius: 12px;
  background: var(--background);
  /* The panel repeats these figures in text that scales. */
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
  translate: -50% -50%;
}

[data-load-state='loaded'] .dimension-lines {
  opacity: 1;
}

body:not([data-load-state='loaded']) .hint,
.embedded .hint,
[data-load-state='loaded'] .loading,
[data-load-state='failed'] .model,
body:not([data-load-state='failed']) .load-failure {
  display: none;
}

.panel {
  display: grid;
  gap: 16px;
  padding: 20px 20px max(20px, env(safe-area-inset-bottom));
  border-radius: 24px 24px 0 0;
  background: var(--background);
  box-shadow: 0 -4px 32px #3a251814;
}

.size {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
  margin-top: 8px;
}

.size dl {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
}

.size dt {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.size dd {
  font-weight: 600;
  white-space: nowrap;
}

.units {
  display: flex;
  padding: 0;
  border: 0;
  border-radius: 2rem;
  background: var(--backdrop);
}

.units label {
  position: relative;
  display: grid;
  place-items: center;
  min-width: 2.75rem;
  min-height: 2.75rem;
  border: 3px solid transparent;
  border-radius: 50%;
  color: var(--text-secondary);
  font-size: 0.9375rem;
  font-weight: 600;
}

.units input {
  position: absolute;
  inset: -3px;
  border-radius: inherit;
  cursor: pointer;
  appearance: none;
}

.units label:has(:checked) {
  background: var(--text-primary) padding-box;
  color: var(--background);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.actions .primary {
  flex: 1 1 auto;
}

@media (min-width: 640px) {
  .panel {
    grid-template-columns: 1fr auto;
    align-items: center;
    align-self: center;
    gap: 32px;
    width: min(880px, 100% - 40px);
    margin-bottom: 20px;
    padding: 20px 24px;
    border-radius: 16px;
  }

  .size {
    justify-content: start;
    column-gap: 24px;
  }
}

/* A phone in landscape has no room below the model. */
@media (min-width: 560px) and (max-height: 450px) {
  body:not(.embedded) .model {
    flex-direction: row;
  }

  body:not(.embedded) .panel {
    grid-template-columns: 1fr;
    align-self: end;
    gap: 12px;
    width: 340px;
    margin: 0 max(12px, env(safe-area-inset-right)) 12px 0;
    padding: 16px;
    border-radius: 16px;
  }

  body:not(.embedded) h1 {
    font-size: 1.3125rem;
  }

  .size {
    justify-content: space-between;
    column-gap: 8px;
  }
}

.embedded header,
.embedded .size dt {
  position: absolute;
  clip-path: inset(50%);
}

.embedded .app-link {
  display: none;
}

.embedded .panel {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 20px;
  width: 100%;
  margin: 0;
  padding: 10px 16px 12px;
  border-radius: 0;
}

.embedded h1 {
  font-size: 1.0625rem;
}

.embedded .summary {
  position: relative;
  flex: 100 1 260px;
}

.embedded .size {
  margin: 0;
}

.embedded .size dl {
  gap: 0;
  color: var(--text-secondary);
  font-size: 0.9375rem;
}

.embedded .size dd {
  font-weight: 400;
}

.embedded .size div + div dd::before {
  content: '×';
  margin: 0 5px;
}

.embedded .units {
  position: fixed;
  inset: 8px 8px auto auto;
  background: var(--background);
}

.embedded .actions {
  flex: 1 1 auto;
}

.embedded .actions .button {
  min-height: 44px;
}

.embedded .notice {
  padding-bottom: 20px;
}
