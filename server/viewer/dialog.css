dialog {
  width: 100%;
  max-width: none;
  max-height: 100dvh;
  margin: auto 0 0;
  padding: 0;
  border: 0;
  border-radius: 24px 24px 0 0;
  background: var(--background);
  color: inherit;
}

dialog::backdrop {
  background: #1c141099;
}

dialog form {
  display: grid;
  gap: 12px;
  padding: 28px 20px max(20px, env(safe-area-inset-bottom));
  text-align: center;
}

dialog h2 {
  font-size: 1.3125rem;
}

dialog .button.quiet {
  min-height: 44px;
  border: 0;
  background: none;
  color: var(--accent-text);
}

.qr-code {
  justify-self: center;
  width: min(232px, 44vh);
  height: auto;
  border: 1px solid var(--border);
  border-radius: 16px;
}

#page-url {
  min-width: 0;
  min-height: 44px;
  border: 0;
  border-radius: 12px;
  background: var(--backdrop);
  color: inherit;
  font: inherit;
  text-align: center;
}

@media (min-width: 640px) {
  dialog {
    width: 400px;
    margin: auto;
    border-radius: 16px;
  }
}

.embedded dialog form {
  gap: 8px;
  padding-block: 16px 8px;
  font-size: 0.9375rem;
}
