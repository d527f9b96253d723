// Set this key to 'denied' to see the app as it is after a refusal.
const PERMISSION_KEY = 'preview.notificationPermission';
const BANNER_DURATION_MS = 15_000;

const tapListeners = new Set();

function listBanners() {
  return [...document.querySelectorAll('.preview-notification')];
}

/** Draws notifications as banners on the page, in place of the phone's notification centre. */
export const notifications = {
  getPermission: async () => localStorage.getItem(PERMISSION_KEY) ?? 'undetermined',

  async requestPermission() {
    const permission = localStorage.getItem(PERMISSION_KEY) ?? 'granted';
    localStorage.setItem(PERMISSION_KEY, permission);
    return permission;
  },

  openSystemSettings: async () => localStorage.setItem(PERMISSION_KEY, 'granted'),
  startDelivery: async () => {},
  stopDelivery: async () => {},

  async showNotification({ title, body, childId }) {
    const banner = document.createElement('button');
    const heading = document.createElement('strong');
    heading.textContent = title;
    banner.append(heading, body);
    banner.className = 'preview-notification';
    banner.dataset.childId = childId;
    banner.ariaLabel = `Notification: ${title}, ${body}`;
    banner.onclick = () => {
      banner.remove();
      tapListeners.forEach((onTap) => onTap(childId));
    };
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  },

  async dismissNotifications(keptChildIds) {
    listBanners()
      .filter((banner) => !keptChildIds.includes(banner.dataset.childId))
      .forEach((banner) => banner.remove());
  },

  subscribeToTaps(onTap) {
    tapListeners.add(onTap);
    return () => tapListeners.delete(onTap);
  },
};
