export type LocalNotification = {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  /** An alarm interrupts and plays a sound; a reminder follows the user's usual settings. */
  kind: 'alarm' | 'reminder';
  title: string;
  body: string;
  date: Date;
  /** The route that a tap opens. */
  path: string;
};

export type Notifications = {
  /** Asks the user if needed, and resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** False when an alarm can be minutes late, which is the default from Android 14. Never asks the user. */
  hasExactAlarmPermission(): Promise<boolean>;
  /** Opens the system's settings, and resolves on return. An earlier alarm stays inexact until it is scheduled again. */
  requestExactAlarmPermission(): Promise<boolean>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
};
