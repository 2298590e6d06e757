export const languages = ['th', 'en'] as const;
export type Language = (typeof languages)[number];

export const modes = ['test', 'live'] as const;
export type Mode = (typeof modes)[number];

export const roles = ['user', 'admin'] as const;
export type Role = (typeof roles)[number];

export const kycStatuses = ['none', 'pending', 'verified', 'rejected'] as const;
export type KycStatus = (typeof kycStatuses)[number];

export const categories = ['rod', 'reel', 'lure', 'line', 'accessory'] as const;
export type Category = (typeof categories)[number];

export const conditions = ['new', 'like_new', 'good', 'fair'] as const;
export type Condition = (typeof conditions)[number];

export const listingStatuses = ['active', 'reserved', 'sold', 'removed'] as const;
export type ListingStatus = (typeof listingStatuses)[number];

export type Visibility = 'public' | 'unlisted' | 'draft' | 'paused' | 'taken_down';

export const sorts = ['newest', 'price_asc', 'price_desc'] as const;
export type Sort = (typeof sorts)[number];

export const orderStates = [
  'awaiting_payment',
  'paid',
  'shipped',
  'completed',
  'disputed',
  'refunded',
  'cancelled',
] as const;
export type OrderState = (typeof orderStates)[number];

export const parties = ['buyer', 'seller'] as const;
export type Party = (typeof parties)[number];

export const payoutStates = ['none', 'pending', 'sent'] as const;

export const disbursementKinds = ['payout', 'refund', 'return'] as const;
export type DisbursementKind = (typeof disbursementKinds)[number];

export const disbursementStates = ['pending', 'claimed', 'sent', 'failed'] as const;
export type DisbursementState = (typeof disbursementStates)[number];

/** Why a transfer cannot pay the order that it was meant for, and so has to go back. */
export const transferFlags = ['late', 'wrong_amount', 'second'] as const;
export type TransferFlag = (typeof transferFlags)[number];

export const mediaPurposes = ['listing', 'post', 'profile', 'ship_proof', 'dispute', 'kyc'] as const;
export type MediaPurpose = (typeof mediaPurposes)[number];

const publicPurposes: readonly MediaPurpose[] = ['listing', 'post', 'profile'];
export const isPublicPurpose = (purpose: MediaPurpose): boolean => publicPurposes.includes(purpose);
