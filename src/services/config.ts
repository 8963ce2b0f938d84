export interface AppConfig {
  primaryApiUrl: string;
  backupApiUrl: string;
  appVersion: string;
}
