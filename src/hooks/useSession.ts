import type { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { openServices, startWatchers, type Services } from '../services';
import { openDemoServices } from '../services/demo';
import type { Device } from '../types/device';
import { createQueryClient, invalidateQueriesOnEvents } from './queryClient';

interface Session {
  services: Services;
  queryClient: QueryClient;
  closeSession(): void;
}

type SessionState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; session: Session };

async function openSession(device: Device, isDemo: boolean): Promise<Session> {
  const services = await (isDemo ? openDemoServices : openServices)(device);
  const queryClient = createQueryClient();
  const unsubscribe = invalidateQueriesOnEvents(queryClient, services.events);
  const stopWatchers = startWatchers(services);

  function closeSession() {
    stopWatchers();
    unsubscribe();
    queryClient.clear();
    // The member's database stays open for sync and the background task.
    if (isDemo) {
      services.database.close().catch(noop);
    }
  }

  return { services, queryClient, closeSession };
}

/** Opens the services and query cache of the member's archive or of the demo. */
export function useSession(device: Device, isDemo: boolean): SessionState {
  const [state, setState] = useState<SessionState>({ status: 'opening' });

  useEffect(() => {
    const opening = openSession(device, isDemo).then(
      (session): SessionState => ({ status: 'open', session }),
      (error: unknown): SessionState => ({ status: 'failed', error }),
    );
    opening.then(setState);
    return () => {
      opening.then(result => {
        if (result.status === 'open') {
          result.session.closeSession();
        }
      });
    };
  }, [device, isDemo]);

  return state;
}
