import type { Alerts } from '../device';

export function browserAlerts(): Alerts {
  const showing = new Set<Notification>();
  let open: ((orderId: string) => void) | undefined;

  return {
    permission: async () => {
      // Safari on iOS has no Notification outside an installed web app.
      const permission = 'Notification' in window ? Notification.permission : 'denied';
      return permission === 'default' ? 'askable' : permission;
    },
    requestPermission: async () => void (await Notification.requestPermission()),
    show: async ({ id, orderId, title, text }) => {
      // The tag makes one alert of the copies that several tabs raise.
      const alert = new Notification(title, { body: text, tag: id });
      showing.add(alert);
      alert.onclose = () => showing.delete(alert);
      alert.onclick = () => {
        window.focus();
        open?.(orderId);
        alert.close();
      };
    },
    onOpen: (listener) => {
      open = listener;
      return () => (open = undefined);
    },
    dismissAll: async () => showing.forEach((alert) => alert.close()),
  };
}
