import type { Subscribe } from './events';

export interface NetworkService {
  isOnline(): Promise<boolean>;
  onOnlineChange: Subscribe<boolean>;
}
