import { ApiError, idSchema, PLANS } from '@notebook/domain';
import { z } from 'zod';
import type { SubscriptionStore } from '../src/ports/subscription-store.ts';

const receiptSchema = z.object({
  id: idSchema,
  userId: idSchema,
  plan: z.enum(PLANS),
  trial: z.boolean(),
  expiresAtMs: z.number(),
});
export type LocalReceipt = z.infer<typeof receiptSchema>;

/** Believes the JSON receipts of the app's local `PurchaseService`, whose subscriptions never renew. */
export function createLocalStore(now: () => number): SubscriptionStore {
  const receipts = new Map<string, LocalReceipt>();
  return {
    async purchaseIdOfReceipt(token) {
      try {
        const receipt = receiptSchema.parse(JSON.parse(token));
        receipts.set(receipt.id, receipt);
        return receipt.id;
      } catch {
        throw new ApiError('invalid-receipt', 'Not a receipt of the development store');
      }
    },
    purchaseIdOfNotification: async () => null,
    async lookUp(purchaseId) {
      const receipt = receipts.get(purchaseId);
      if (!receipt) return 'unknown';
      const { userId, plan, trial, expiresAtMs } = receipt;
      const running = trial ? 'trial' : 'active';
      const status = now() < expiresAtMs ? running : 'expired';
      return { buyerId: userId, replaces: null, plan, status, expiresAtMs, willRenew: false, asOfMs: now() };
    },
  };
}
