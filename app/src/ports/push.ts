export interface PushService {
  getToken(): Promise<string | null>;
}
