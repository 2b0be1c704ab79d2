export function createNotifications() {
  const pending = new Map();
  const channels = new Map();
  let status = 'undetermined';
  const permission = async () => ({ status, granted: status === 'granted', canAskAgain: true });

  const modules = {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: permission,
      requestPermissionsAsync() {
        status = 'granted';
        return permission();
      },
    },
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: async (id, channel) => channels.set(id, channel).get(id),
    },
    ExpoTopicSubscriptionModule: {},
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(identifier, content, trigger) {
        pending.set(identifier, { identifier, content, trigger });
        return identifier;
      },
      getAllScheduledNotificationsAsync: async () => [...pending.values()],
      cancelScheduledNotificationAsync: async (identifier) => pending.delete(identifier),
      cancelAllScheduledNotificationsAsync: async () => pending.clear(),
    },
  };

  const reminders = () =>
    [...pending.values()]
      .filter(({ trigger }) => trigger.timestamp > Date.now())
      .map(
        ({ content, trigger }) => `${new Date(trigger.timestamp).toISOString()} ${content.title}`,
      )
      .sort();

  return { modules, pending, channels, reminders };
}
