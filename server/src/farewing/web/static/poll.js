// Keeps the poll's page current. The socket announces only that the poll changed; the page is then fetched again.
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

const { token } = document.getElementById('poll').dataset;
let retryDelayMs = MIN_RETRY_DELAY_MS;
let latestRequestId = 0;

async function refreshPoll() {
  const requestId = ++latestRequestId;
  const response = await fetch(`/p/${token}`);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  if (response.status === 404) {
    location.replace(`/p/${token}`);
  } else if (response.ok && requestId === latestRequestId) {
    replacePoll(page.getElementById('poll'));
  }
}

function replacePoll(newPoll) {
  const shownPoll = document.getElementById('poll');
  if (!shownPoll.isEqualNode(newPoll)) {
    const focusedId = document.activeElement.id;
    shownPoll.replaceWith(newPoll);
    document.getElementById(focusedId)?.focus({ preventScroll: true });
  }
}

function openSocket() {
  const socket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/realtime`);
  socket.onopen = () => socket.send(JSON.stringify({ type: 'subscribe', id: 1, topic: 'poll', key: token }));
  // The reply to the subscription also causes a refresh, which covers the changes since the last fetch.
  socket.onmessage = () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    // Closing the socket schedules a new subscription, and with it another attempt.
    refreshPoll().catch(() => socket.close());
  };
  socket.onclose = () => {
    setTimeout(openSocket, retryDelayMs * (1 + Math.random()));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  };
}

openSocket();
