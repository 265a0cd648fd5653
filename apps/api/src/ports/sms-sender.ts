export interface SmsSender {
  /** `phone` is in E.164 form. Rejects with an `ApiError` unless the message was accepted for delivery. */
  sendCode(phone: string, code: string): Promise<void>;
}
