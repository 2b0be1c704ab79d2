export interface SystemLinks {
  openUrl: (url: string) => Promise<unknown>;
  openAppSettings: () => Promise<void>;
}
