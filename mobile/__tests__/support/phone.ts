// The native halves of the notification and task libraries, after their Swift and Kotlin. Their JavaScript runs as it is.
const { AppState, DeviceEventEmitter, Platform } = require('react-native');

const emitter = { addListener() {}, removeListeners() {} };

export const phone = {
  reset() {
    Object.assign(phone, {
      permission: 'blocked',
      prompts: 0,
      isLocked: false,
      channels: new Set(),
      scheduled: new Map(),
      shown: [],
      badge: 0,
      tasks: new Map(),
      lastResponse: null,
    });
    AppState.currentState = 'active';
  },

  /** Moves the app to the front or the back. */
  become(state) {
    AppState.currentState = state;
    for (const listener of [...stateListeners]) listener(state);
  },

  tap(request) {
    phone.lastResponse = { notification: { request } };
    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', phone.lastResponse);
  },

  /** Whether a notification that falls due while the app is in front would show. */
  showsInFront(request) {
    return new Promise((resolve) => {
      phone.onHandled = ({ shouldShowBanner }) => resolve(shouldShowBanner);
      DeviceEventEmitter.emit('onHandleNotification', { id: request.identifier, notification: { request } });
    });
  },

  /** Runs the registered task as the system would, and gives its result. */
  runTask() {
    const [taskName] = phone.tasks.keys();
    return new Promise((resolve) => {
      phone.onTaskFinished = resolve;
      DeviceEventEmitter.emit('TaskManager.executeTask', { executionInfo: { eventId: 'event', taskName } });
    });
  },
};
phone.reset();

const stateListeners = new Set();
AppState.addEventListener = (type, listener) => {
  if (type === 'change') stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};

const readPermission = async () => ({
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'blocked',
  status: {
    granted: 'granted',
    blocked: 'denied',
    askable: Platform.OS === 'ios' ? 'undetermined' : 'denied',
  }[phone.permission],
});

export const nativeHalves = {
  permissions: {
    getPermissionsAsync: readPermission,
    requestPermissionsAsync() {
      phone.prompts++;
      if (Platform.OS === 'ios' || phone.channels.size > 0) phone.permission = 'granted';
      return readPermission();
    },
  },
  channels: { setNotificationChannelAsync: async (id) => void phone.channels.add(id) },
  scheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      if (trigger?.type === 'date' && trigger.timestamp <= Date.now())
        throw new Error('This time has passed');
      if (Platform.OS === 'android' && !phone.channels.has(trigger.channelId))
        throw new Error('No such channel');
      if (trigger?.type === 'date') phone.scheduled.set(identifier, { identifier, content, trigger });
      else phone.shown.push({ identifier, content });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
    cancelScheduledNotificationAsync: async (identifier) => void phone.scheduled.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  },
  presenter: { dismissAllNotificationsAsync: async () => void (phone.shown = []) },
  badge: {
    async setBadgeCountAsync(count) {
      if (Platform.OS === 'android' && count === 0) phone.shown = [];
      phone.badge = count;
      return true;
    },
  },
  taps: {
    ...emitter,
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => void (phone.lastResponse = null),
  },
  handler: { ...emitter, handleNotificationAsync: async (_id, behaviour) => phone.onHandled(behaviour) },
  pushTokens: { ...emitter, getDevicePushTokenAsync: jest.fn() },
  pushRegistration: { getRegistrationInfoAsync: async () => null, setRegistrationInfoAsync: jest.fn() },
  taskManager: {
    ...emitter,
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async (name) => phone.tasks.has(name),
    notifyTaskFinishedAsync: async (_name, { result }) => phone.onTaskFinished(result),
  },
  backgroundTask: {
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name, options) => void phone.tasks.set(name, options),
    unregisterTaskAsync: async (name) => void phone.tasks.delete(name),
  },
};
