const SCREENS = {
  small: { width: 320, height: 568, insetTop: 20, insetBottom: 0 },
  medium: { width: 390, height: 844, insetTop: 47, insetBottom: 34 },
  large: { width: 430, height: 932, insetTop: 59, insetBottom: 34 },
};
const ACTION_TITLES = {
  url: 'The phone would open',
  share: 'The phone would share',
  settings: 'The phone would open its settings',
};
const PHONE_MARGIN_PIXELS = 64;

const phone = document.querySelector('#phone');
const frame = document.querySelector('#app');
const controls = document.querySelector('#controls').elements;
const actionPanel = document.querySelector('#action');

function fitPhone() {
  const { height } = SCREENS[controls.screen.value];
  phone.style.setProperty('--scale', Math.min(1, innerHeight / (height + PHONE_MARGIN_PIXELS)));
}

/** The app reads these options at start-up. Its session survives the reload. */
function loadApp() {
  const { width, height, insetTop, insetBottom } = SCREENS[controls.screen.value];
  phone.dataset.screen = controls.screen.value;
  phone.style.setProperty('--width', `${width}px`);
  phone.style.setProperty('--height', `${height}px`);
  fitPhone();

  const parameters = new URLSearchParams({
    insetTop,
    insetBottom,
    location: controls.location.value,
    photoLibrary: controls.photoLibrary.value,
    ...Object.fromEntries(new URLSearchParams(location.search)),
  });
  frame.src = `/app.html?${parameters}`;
}

function applyNetworkStatus() {
  frame.contentWindow.itacate.network.setOnline(!controls.isOffline.checked);
}

function showAction({ type, url, message }) {
  const content = actionPanel.querySelector('a');
  actionPanel.querySelector('h2').textContent = ACTION_TITLES[type];
  content.textContent = url ?? message ?? '';
  if (url) {
    content.href = url;
  } else {
    content.removeAttribute('href');
  }
  actionPanel.hidden = false;
}

frame.addEventListener('load', () => {
  // `itacate` is missing while the frame is blank or its bundle failed to build.
  if (frame.contentWindow.itacate) {
    frame.contentWindow.itacate.links.onAction(showAction);
    applyNetworkStatus();
  }
});
controls.screen.addEventListener('change', loadApp);
controls.location.addEventListener('change', loadApp);
controls.photoLibrary.addEventListener('change', loadApp);
controls.isOffline.addEventListener('change', applyNetworkStatus);
addEventListener('resize', fitPhone);

loadApp();
