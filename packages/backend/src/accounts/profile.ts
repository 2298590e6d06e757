import type { Me, ProfileChange, Storefront } from '@tackle/core';
import { found, isProfileComplete } from '../access';
import type { Backend, Tx } from '../backend';
import { fromJson } from '../database/json';
import { holdPhotos, ownPhotos } from '../media';
import { type PersonRow, personColumns, personView } from './people';

const storefrontColumns = [...personColumns, 'bio', 'bannerId', 'followerCount', 'createdAt'] as const;

type StorefrontRow = PersonRow & { bio: string; bannerId: string | null; followerCount: number; createdAt: number };

function storefrontView(backend: Backend, row: StorefrontRow): Storefront {
  return {
    ...personView(backend, row),
    bio: row.bio,
    bannerUrl: row.bannerId && backend.photos.urlOf(row.bannerId, 'large', true),
    followerCount: row.followerCount,
    createdAt: row.createdAt,
  };
}

export async function getStorefront(backend: Backend, id: string): Promise<Storefront> {
  const row = await backend.db.selectFrom('users').select(storefrontColumns).where('id', '=', id).executeTakeFirst();
  return storefrontView(backend, found(row));
}

export async function getMe(backend: Backend, id: string): Promise<Me> {
  const row = await backend.db
    .selectFrom('users')
    .select([...storefrontColumns, 'phone', 'role', 'termsAcceptedAt', 'lastAddress'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...storefrontView(backend, row),
    phone: row.phone,
    role: row.role,
    kycStatus: row.kycStatus,
    profileComplete: isProfileComplete(row),
    lastAddress: row.lastAddress && fromJson(row.lastAddress),
  };
}

export async function updateProfile(tx: Tx, id: string, change: ProfileChange): Promise<Me> {
  const photoIdOf = async (field: 'avatarUrl' | 'bannerUrl') => {
    const url = change[field];
    if (url === undefined || url === null) return url;
    const [photo] = await ownPhotos(tx, { ownerId: id, purpose: 'profile', field }, [url]);
    return photo?.id;
  };
  const avatarId = await photoIdOf('avatarUrl');
  const bannerId = await photoIdOf('bannerUrl');
  const { displayName, phone, bio, acceptTerms } = change;

  const saved = await tx.db
    .updateTable('users')
    .set(({ fn, val }) => ({
      displayName,
      phone,
      bio,
      avatarId,
      bannerId,
      termsAcceptedAt: fn.coalesce('termsAcceptedAt', val(acceptTerms ? tx.now() : null)),
    }))
    .where('id', '=', id)
    .returning(['avatarId', 'bannerId'])
    .executeTakeFirstOrThrow();
  await holdPhotos(
    tx,
    id,
    [saved.avatarId, saved.bannerId].filter((photoId) => photoId !== null),
  );
  tx.signal({ topic: `user:${id}` });
  tx.signal({ topic: 'me', userId: id });
  return getMe(tx, id);
}
