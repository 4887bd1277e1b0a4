// Reloads the page once the server has something else to show. A HEAD request counts no view.
const POLL_INTERVAL_MS = 2000;
const WAITING_STATUSES = new Set([202, 502, 503, 504]);

async function reloadWhenReady(): Promise<void> {
  const response = await fetch(location.href, { method: 'HEAD' }).catch(() => null);
  if (response && !WAITING_STATUSES.has(response.status)) location.reload();
  else setTimeout(() => void reloadWhenReady(), POLL_INTERVAL_MS);
}

setTimeout(() => void reloadWhenReady(), POLL_INTERVAL_MS);
