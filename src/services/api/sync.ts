import { fromPullReply, pushReplySchema } from '@/core/sync/protocol';
import type { Session } from './session';
import { type Api, SyncError, type SyncFailure } from './types';

const FAILURE_BY_STATUS: Record<number, SyncFailure> = {
  401: 'refused',
  403: 'refused',
  429: 'rateLimited',
  507: 'quota',
};

export function syncCalls(
  session: Session,
  isOnline: () => Promise<boolean>,
): Pick<Api, 'pull' | 'push' | 'libraryKey' | 'joinLibrary'> {
  const post = async <T>(
    url: string,
    data: unknown,
    read: (json: unknown, status: number) => T,
  ): Promise<T> => {
    if (!session.hasServer) throw new SyncError('noServer');
    if (!(await isOnline())) throw new SyncError('offline');
    try {
      const reply = await session.send({ method: 'post', url, data });
      const failure = FAILURE_BY_STATUS[reply.status];
      if (failure) throw new SyncError(failure);
      return read(reply.data, reply.status);
    } catch (cause) {
      throw cause instanceof SyncError ? cause : new SyncError('unreachable', { cause });
    }
  };

  return {
    pull: since => post('/sync/pull', { since }, fromPullReply),
    push: (records, since) => post('/sync/push', { records, since }, json => pushReplySchema.parse(json)),
    libraryKey: async () => (await session.identity()).libraryKey,
    joinLibrary: libraryKey =>
      session.changeLibrary(libraryKey, credential =>
        post('/library/join', { credential, libraryKey }, (_json, status) => {
          if (status !== 204) throw new SyncError(status === 404 ? 'unknownKey' : 'unreachable');
        }),
      ),
  };
}
