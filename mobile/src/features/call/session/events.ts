import type { components } from '../../../api/schema.generated';

export type ClientEvent = components['schemas']['VoiceClientEvent'];
export type ServerEvent = components['schemas']['VoiceServerEvent'];
export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;
