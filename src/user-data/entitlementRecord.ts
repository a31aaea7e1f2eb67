import * as v from 'valibot';

import type { RecordDefinition } from './PersistedRecord';

const entitlementSchema = v.object({
  level: v.picklist(['basic', 'standard', 'premium']),
  verifiedAtMs: v.pipe(v.number(), v.safeInteger()),
});

/** The store's latest response. Google Play gives the app no expiry date. */
export type Entitlement = Readonly<v.InferOutput<typeof entitlementSchema>>;

export const ENTITLEMENT_RECORD: RecordDefinition<Entitlement> = {
  key: 'entitlement',
  schema: entitlementSchema,
  defaultValue: { level: 'basic', verifiedAtMs: 0 },
};
