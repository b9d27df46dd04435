import { create } from 'zustand';

export type ConnectionStatus = 'connecting' | 'live' | 'offline';

export const useConnection = create<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));
