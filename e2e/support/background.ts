export function setVisibility({ page }, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export function stubNotifications({ page }) {
  return page.evaluate(() => {
    window.Notification = function recordNotification(title) {
      window.notificationTitle = title;
    };
    window.Notification.requestPermission = async () => {
      window.Notification.permission = 'granted';
      return 'granted';
    };
  });
}
