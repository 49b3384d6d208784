// Keeps the element #live-content current. Its data-subscriptions lists [topic, key] pairs, and any event on one of
// them fetches the page again, so the server stays the only renderer.
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const REFRESH_DEBOUNCE_MS = 100;
// Updates relative times, and covers a socket that has failed without closing.
const REFRESH_INTERVAL_MS = 60_000;

let socket;
let refreshTimer;
let retryDelayMs = MIN_RETRY_DELAY_MS;
let latestRequestId = 0;

function getContent(page = document) {
  return page.getElementById('live-content');
}

async function refreshContent() {
  const requestId = ++latestRequestId;
  const response = await fetch(location.href);
  if (response.status === 404) {
    // A reload would send the form again if this page is the response to one.
    location.replace(location.pathname);
    return;
  }
  if (!response.ok) {
    throw new Error(`The page request failed with status ${response.status}`);
  }
  const content = getContent(new DOMParser().parseFromString(await response.text(), 'text/html'));
  if (requestId !== latestRequestId || content.isEqualNode(getContent())) {
    return;
  }
  const haveSubscriptionsChanged = content.dataset.subscriptions !== getContent().dataset.subscriptions;
  const focusedId = document.activeElement.id;
  getContent().replaceWith(content);
  document.getElementById(focusedId)?.focus({ preventScroll: true });
  if (haveSubscriptionsChanged) {
    socket.close();
  }
}

function scheduleRefresh() {
  clearTimeout(refreshTimer);
  refreshTimer = setTimeout(async () => {
    const [{ status }] = await Promise.allSettled([refreshContent()]);
    document.getElementById('offline-notice').hidden = status === 'fulfilled';
  }, REFRESH_DEBOUNCE_MS);
}

function openSocket() {
  socket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/realtime`);
  socket.onopen = () =>
    JSON.parse(getContent().dataset.subscriptions).forEach(([topic, key], index) =>
      socket.send(JSON.stringify({ type: 'subscribe', id: index + 1, topic, key })),
    );
  // The replies to the subscriptions also cause a refresh, which covers the changes since the last fetch.
  socket.onmessage = () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    scheduleRefresh();
  };
  socket.onclose = () => {
    scheduleRefresh();
    setTimeout(openSocket, retryDelayMs * (1 + Math.random()));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  };
}

openSocket();
setInterval(() => document.hidden || scheduleRefresh(), REFRESH_INTERVAL_MS);
document.addEventListener('visibilitychange', () => document.hidden || scheduleRefresh());
