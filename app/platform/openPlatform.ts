import axios from 'axios';
import { logger } from 'react-native-logs';
import { v7 as uuid } from 'uuid';
import { systemClock } from '@/shared/platform/Clock';
import type { Log, Platform } from '@/shared/platform/Platform';
import { documents } from './documents';
import { discoveryHosts, pageOrigin } from './host';
import { setLanguage } from './language';
import { network } from './network';
import { secrets } from './secrets';
import { openSqlite } from './sqlite';

const log: Log = logger.createLogger({ severity: 'info' });

export function openPlatform(): Platform {
  return {
    sqlite: openSqlite(),
    secrets,
    clock: systemClock,
    // Ids that rise with time keep inserts at the end of an index, here and on the server.
    newId: () => uuid(),
    http: axios.create(),
    openSocket: url => new WebSocket(url),
    network,
    discoveryHosts,
    documents,
    setLanguage,
    log,
    suggestedServerUrl: process.env.EXPO_PUBLIC_SERVER_URL || pageOrigin,
  };
}
