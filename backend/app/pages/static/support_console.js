// Keeps the support console current, and tells the server that an agent is online.
const REFRESH_INTERVAL_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 20_000;
const REQUEST_TIMEOUT_MS = 10_000;

const sessionForm = document.querySelector('[data-heartbeat-path]');

const replaceLiveRegions = async () => {
  const response = await fetch(location.href, {signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)});
  if (response.redirected || response.status === 404) {
    location.assign(response.url);
    return;
  }
  if (!response.ok) {
    throw new Error(`console refresh returned status=${response.status}`);
  }
  const latestDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  document.title = latestDocument.title;
  for (const region of document.querySelectorAll('[data-live]')) {
    const latestRegion = latestDocument.getElementById(region.id);
    if (latestRegion.innerHTML !== region.innerHTML) {
      region.replaceChildren(...latestRegion.childNodes);
    }
  }
};

const showConnectionStatus = isConnected => {
  document.getElementById('online-status').hidden = !isConnected;
  document.getElementById('offline-status').hidden = isConnected;
};

const refreshRepeatedly = async () => {
  try {
    await replaceLiveRegions();
    showConnectionStatus(true);
  } catch {
    showConnectionStatus(false);
  }
  setTimeout(refreshRepeatedly, REFRESH_INTERVAL_MS);
};

const sendHeartbeat = () =>
  navigator.sendBeacon(sessionForm.dataset.heartbeatPath, new URLSearchParams(new FormData(sessionForm)));

const submitOnEnter = event => {
  if (event.key === 'Enter' && !event.shiftKey && !event.isComposing) {
    event.preventDefault();
    event.target.form.requestSubmit();
  }
};

document.querySelector('.reply-form textarea')?.addEventListener('keydown', submitOnEnter);
sendHeartbeat();
setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
setTimeout(refreshRepeatedly, REFRESH_INTERVAL_MS);
