import { accountRoutes, type ServerInfo } from '@tam/core/accounts/contract';
import { useEffect, useMemo, useState } from 'react';
import { createApi, type Api } from '../../sync/api';
import { useServices } from '../../sync/context';

/** Calls the routes that need no token. */
export function usePublicApi(): Api {
  const url = useServices().server.get() ?? '';
  return useMemo(() => createApi({ url }), [url]);
}

/** For screens before sign-in. Until it is known they offer everything, and the server refuses what it must. */
export function useServerInfo(): ServerInfo | undefined {
  const api = usePublicApi();
  const [info, setInfo] = useState<ServerInfo>();
  useEffect(() => void api(accountRoutes.getServerInfo, {}).then(setInfo, () => setInfo(undefined)), [api]);
  return info;
}
