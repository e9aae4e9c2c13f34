import { can, fields, seesOthers, visibleRow, type Actor } from '@butcher/domain';
import { createReadStream, existsSync } from 'node:fs';
import { z } from 'zod';
import { changeStandingBooks } from '../account/standingBooks';
import { requireMember } from '../auth/caller';
import { backupPath, findBackup } from '../backups/backupList';
import type { ServerContext } from '../context';
import { findRowsBy } from '../db/bookRows';
import type { Queries } from '../db/schema';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { receivePhoto, type ReceivedPhoto } from './receivePhoto';

export const PHOTO_CAP = { count: 50_000, bytes: 5 * 2 ** 30 };

async function requireRoom(tx: Queries, businessId: string, photo: ReceivedPhoto): Promise<void> {
  const { count, bytes } = await tx
    .selectFrom('photos')
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.sum<number | null>('sizeBytes').as('bytes')])
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow();
  if (count >= PHOTO_CAP.count || (bytes ?? 0) + photo.sizeBytes > PHOTO_CAP.bytes)
    throw new HttpProblem(
      'TOO_LARGE',
      `A business keeps at most ${PHOTO_CAP.count} photos and ${PHOTO_CAP.bytes / 2 ** 30} GB`,
    );
}

function keepPhoto(context: ServerContext, actor: Actor, photo: ReceivedPhoto, draft: string): Promise<void> {
  const { database, files, now } = context;
  const { businessId, userId } = actor;
  return database.write((tx) =>
    changeStandingBooks(tx, businessId, async () => {
      const earlier = await tx
        .selectFrom('photos')
        .select('sha256')
        .where('businessId', '=', businessId)
        .where('id', '=', photo.id)
        .executeTakeFirst();
      if (earlier && earlier.sha256 !== photo.sha256)
        throw new HttpProblem('ALREADY_EXISTS', 'Another file already has this id');
      if (!earlier) {
        await requireRoom(tx, businessId, photo);
        const row = { ...photo, businessId, createdBy: userId, createdAt: now().toISOString() };
        await tx.insertInto('photos').values(row).execute();
      }
      await files.keep(draft, files.pathOf(businessId, 'photos', photo.id));
    }),
  );
}

async function isOnVisibleRecord(tx: Queries, actor: Actor, photoFileId: string): Promise<boolean> {
  for (const collection of ['batches', 'adjustments'] as const) {
    if (!seesOthers(actor, collection)) continue;
    const rows = await findRowsBy(tx, actor.businessId, collection, 'photoFileId', [photoFileId]);
    if (rows.some((row) => visibleRow(actor, collection, row))) return true;
  }
  return false;
}

/** A photo is for whoever took it or may see its record, and a backup for the owner. */
async function findFile(
  { database, files }: ServerContext,
  actor: Actor,
  id: string,
): Promise<{ path: string; mediaType: string; sizeBytes: number } | undefined> {
  const { businessId, userId } = actor;
  const photo = await database.queries
    .selectFrom('photos')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .executeTakeFirst();
  const isOthers = photo && photo.createdBy !== userId && !can(actor, 'seeEverything');
  if (isOthers && !(await isOnVisibleRecord(database.queries, actor, id)))
    throw new HttpProblem('FORBIDDEN', "That is someone else's file");
  if (photo) return { ...photo, path: files.pathOf(businessId, 'photos', id) };
  const backup = can(actor, 'manageBusiness') ? await findBackup(database.queries, businessId, 'id', id) : undefined;
  return backup && { ...backup, path: backupPath(files, backup), mediaType: 'application/octet-stream' };
}

export function fileRoutes(api: Api, context: ServerContext): void {
  api.post('/files', { schema: { consumes: ['multipart/form-data'] } }, async (request, reply) => {
    const actor = await requireMember(context, request);
    const id = await context.files.withDraft(actor.businessId, async (draft) => {
      const photo = await receivePhoto(request, draft);
      await keepPhoto(context, actor, photo, draft);
      return photo.id;
    });
    return reply.status(201).send({ id });
  });

  const params = z.object({ id: fields.id });
  api.get('/files/:id', { schema: { params }, compress: false }, async (request, reply) => {
    const file = await findFile(context, await requireMember(context, request), request.params.id);
    // A server rebuilt from a backup knows of its photos before anyone has copied them over.
    if (!file || !existsSync(file.path)) throw new HttpProblem('NOT_FOUND', 'No such file');
    return reply.type(file.mediaType).header('content-length', file.sizeBytes).send(createReadStream(file.path));
  });
}
