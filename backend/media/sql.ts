import { sql } from 'drizzle-orm';
import type { Instant, OwnUploads } from '@/domain';
import type { Db } from '../db/connect';
import { media } from '../db/schema';
import { anyOf, select } from '../db/select';
import { isPhotoUrl, mediaIdOf, photoUrlOf } from './urls';

export interface Upload {
  uploadedBy: string;
  /** The orders that it is attached to. */
  orderIds: string[];
}

export async function insertUpload(db: Db, row: typeof media.$inferInsert): Promise<void> {
  await db.insert(media).values(row);
}

export async function findUpload(db: Db, mediaId: string): Promise<Upload | undefined> {
  const [upload] = await select<Upload>(
    db,
    sql`select uploaded_by as "uploadedBy",
        array(select order_id::text from attachments where media_id = media.id) as "orderIds"
      from media where id = ${mediaId}`,
  );
  return upload;
}

export async function ownUploads(db: Db, userId: string, photoUrls: string[]): Promise<OwnUploads> {
  const rows = await select<{ id: string; sha256: string }>(
    db,
    sql`select id, sha256 from media
      where id = ${anyOf(photoUrls.filter(isPhotoUrl).map(mediaIdOf))} and uploaded_by = ${userId}`,
  );
  return new Map(rows.map(({ id, sha256 }) => [photoUrlOf(id), sha256]));
}

export async function deleteUnattached(db: Db, uploadedBefore: Instant): Promise<string[]> {
  const rows = await select<{ id: string }>(
    db,
    sql`delete from media
      where created_at < ${uploadedBefore} and not exists (select from attachments where media_id = media.id)
      returning id`,
  );
  return rows.map(({ id }) => id);
}
