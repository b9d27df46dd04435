import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Role, User } from '@/domain';
import { answerOf } from './api';
import { type PagedQuery, usePages } from './query-cache';
import { useWorkspace } from './workspace';

export const ME = ['me'];
const PEOPLE = 'people';

export function useMe(): UseQueryResult<User> {
  const { api } = useWorkspace();
  return useQuery({ queryKey: ME, queryFn: () => answerOf<User>(api.users.me.$get()) });
}

export function usePeople(q: string): PagedQuery<User> {
  const { api } = useWorkspace();
  return usePages([PEOPLE, q], (cursor) => answerOf(api.users.$get({ query: { q, cursor } })), {
    fleeting: Boolean(q),
  });
}

export interface AccountActions {
  update: (patch: Partial<Pick<User, 'displayName' | 'notificationsEnabled'>>) => Promise<void>;
  changeRole: (userId: string, role: Role) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { api, queryClient, leave } = useWorkspace();
  return {
    update: async (json) =>
      void queryClient.setQueryData(ME, await answerOf(api.users.me.$patch({ json }))),
    changeRole: async (id, role) => {
      await api.users[':id'].$patch({ param: { id }, json: { role } });
      await (role === 'admin' ? leave() : queryClient.invalidateQueries({ queryKey: [PEOPLE] }));
    },
    // With no signal the token cannot be ended on the server, but a shared phone must still change hands.
    signOut: () => api.auth.logout.$post().then(leave, leave),
    deleteAccount: () => api.users.me.$delete().then(leave),
  };
}
