import type {
  Category,
  Condition,
  DisbursementKind,
  DisbursementState,
  KycStatus,
  ListingStatus,
  MediaPurpose,
  MoveName,
  Notification,
  OrderState,
  Role,
  ShipAddress,
  TransferFlag,
  Visibility,
} from '@tackle/core';
import type { Generated } from 'kysely';
import type { Json } from './json';

/** `seq` orders rows and makes cursors. `id` is random, and is the name that the API shows. */
interface Entity {
  seq: Generated<number>;
  id: string;
  createdAt: number;
}

export interface StoredPhoto {
  id: string;
  width: number;
  height: number;
  placeholder: string;
}

export interface Snapshot {
  title: string;
  description: string;
  category: Category;
  brand: string;
  condition: Condition;
  photos: StoredPhoto[];
}

export type LedgerAccount = 'bank' | 'unmatched' | 'escrow' | 'payouts_owed' | 'refunds_owed' | 'fees';

export type Tables = {
  meta: { key: string; value: string };

  users: Entity & {
    authSubject: string;
    displayName: Generated<string>;
    phone: string | null;
    bio: Generated<string>;
    avatarId: string | null;
    bannerId: string | null;
    role: Generated<Role>;
    kycStatus: Generated<KycStatus>;
    followerCount: Generated<number>;
    ratingSum: Generated<number>;
    ratingCount: Generated<number>;
    termsAcceptedAt: number | null;
    lastAddress: Json<ShipAddress> | null;
  };

  media: Entity & StoredPhoto & { ownerId: string; purpose: MediaPurpose; checkUseAt: number | null };
  mediaUses: { holderId: string; mediaId: string };

  /** What is for sale: the text, photos, price and the one search entry that its units share. */
  products: Entity &
    Omit<Snapshot, 'photos'> & {
      sellerId: string;
      requestId: string | null;
      photos: Json<StoredPhoto[]>;
      priceSatang: number;
      shippingSatang: number;
      visibility: Visibility;
      /** The unit that the product's card leads to. */
      shownListingId: string;
      deletedAt: number | null;
    };
  /** One unit of a product. */
  listings: Entity & { productId: string; status: ListingStatus };
  brands: { key: string; name: string; listingCount: number };

  orders: Entity & {
    buyerId: string;
    sellerId: string;
    state: OrderState;
    itemSatang: number;
    shippingSatang: number;
    totalSatang: number;
    feeBasisPoints: number;
    payRef: string;
    qrPayload: string;
    shipAddress: Json<ShipAddress>;
    courier: string | null;
    trackingNo: string | null;
    shipProofId: string | null;
    expiresAt: number;
    paidAt: number | null;
    shippedAt: number | null;
    completedAt: number | null;
    /** When the clock next moves this order; the sweep's index. */
    dueAt: number | null;
  };
  orderLines: {
    seq: Generated<number>;
    orderId: string;
    listingId: string;
    priceSatang: number;
    snapshot: Json<Snapshot>;
    open: 0 | 1;
  };
  orderEvents: Omit<Entity, 'id'> & { orderId: string; move: MoveName; state: OrderState; actorId: string | null };

  reviews: Entity & {
    orderId: string;
    sellerId: string;
    buyerId: string;
    itemTitle: string;
    stars: number;
    comment: string;
  };

  /** Money that reached the platform's bank account: the API's payment events. */
  transfers: Entity & {
    amountSatang: number;
    receivedAt: number;
    rawRef: string;
    /** `rawRef` however it was typed, which is what is unique. */
    refKey: string;
    payRef: string | null;
    senderRef: string | null;
    source: 'staff' | 'simulation';
    matchedOrderId: string | null;
    flag: TransferFlag | null;
    flaggedOrderId: string | null;
  };
  /** Money that has to leave it. `sourceId` is the order or transfer, and is unique. */
  disbursements: Entity & {
    kind: DisbursementKind;
    sourceId: string;
    userId: string;
    amountSatang: number;
    state: DisbursementState;
  };
  ledgerEntries: Omit<Entity, 'id'> & {
    debit: LedgerAccount;
    credit: LedgerAccount;
    amountSatang: number;
    orderId: string | null;
    transferId: string | null;
  };

  notifications: Entity &
    Pick<Notification, 'userId' | 'kind' | 'targetType' | 'targetId'> & {
      params: Json<Notification['params']>;
      read: 0 | 1;
    };
  auditLog: Omit<Entity, 'id'> & { staffId: string; action: string; targetId: string; details: Json<object> };
};
