// The rules that the app shares with the server. No other app file imports from server/.
export * from '../server/src/domain/accounts.ts';
export * from '../server/src/domain/anomalies.ts';
export * from '../server/src/domain/branding.ts';
export * from '../server/src/domain/completion.ts';
export * from '../server/src/domain/contrast.ts';
export * from '../server/src/domain/events.ts';
export * from '../server/src/domain/geofence.ts';
export * from '../server/src/domain/hslColor.ts';
export * from '../server/src/domain/issues.ts';
export * from '../server/src/domain/languages.ts';
export * from '../server/src/domain/limits.ts';
export * from '../server/src/domain/names.ts';
export * from '../server/src/domain/pickups.ts';
export * from '../server/src/domain/roles.ts';
export * from '../server/src/domain/serviceDates.ts';
