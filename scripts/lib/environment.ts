import { existsSync } from 'node:fs';

const ENVIRONMENT_FILE = '.env';

/** Loads the optional `.env`; variables that are already set keep their values. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
}

export function getServiceUrls(): { databaseUrl: string; redisUrl: string } {
  return {
    databaseUrl: process.env.DATABASE_URL || 'postgresql://localhost/itacate_dev',
    redisUrl: process.env.REDIS_URL || 'redis://localhost:6379/0',
  };
}

/** The Expo CLI serves only as Metro's front end: no account, telemetry or project rewriting. */
export const EXPO_ENVIRONMENT = {
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
};
