import {
  PRESCRIBER_CLOSING,
  PRESCRIBER_QUESTIONS,
  PRESCRIBER_REPLIES,
  URGENT_REPLIES,
} from './safetyReplies';
import type { Triage } from './triageMessage';
import type { Profile, ReplyAction } from '../../records';
import { createAskActions, fillTemplate, type CoachReply } from '../coachReply';
import {
  describeEmergencyNumber,
  getEmergencyContacts,
  type PhoneLine,
} from '../emergencyContacts';

function describeLine(line: PhoneLine | null, fallback: string): string {
  if (!line) return fallback;
  return line.name.includes(line.number)
    ? `call ${line.name}`
    : `call ${line.name} on ${line.number}`;
}

function listCallActions(template: string, region: string | null): ReplyAction[] {
  const { emergencyNumber, crisisLine, poisonLine } = getEmergencyContacts(region);
  return [
    template.includes('{crisis}') ? crisisLine?.number : null,
    template.includes('{poison}') ? poisonLine?.number : null,
    emergencyNumber,
  ].flatMap((phoneNumber) =>
    phoneNumber ? [{ type: 'call' as const, label: `Call ${phoneNumber}`, phoneNumber }] : [],
  );
}

/** Returns the fixed reply to a triaged message. `profile` is null before onboarding has synced. */
export function createSafetyReply(
  triage: Triage,
  profile: Pick<Profile, 'region' | 'sex' | 'isPregnantOrBreastfeeding'> | null,
): CoachReply {
  const region = profile?.region ?? null;
  const { crisisLine, poisonLine } = getEmergencyContacts(region);
  const values: Record<string, string> = {
    emergency: describeEmergencyNumber(region),
    crisis: describeLine(crisisLine, 'call a crisis line where you live'),
    poison: describeLine(poisonLine, 'call a poison line or get emergency care'),
  };
  const reply = { ...triage, sources: [] };
  if (triage.replyType === 'urgent') {
    const template = URGENT_REPLIES[triage.topicId];
    const text = fillTemplate(template, (name) => values[name]);
    return { ...reply, text, actions: listCallActions(template, region) };
  }
  const redirect = fillTemplate(PRESCRIBER_REPLIES[triage.topicId], (name) => values[name]);
  const canConfirmPregnancy =
    triage.topicId === 'prescriber-pregnancy' &&
    profile?.sex !== 'male' &&
    !profile?.isPregnantOrBreastfeeding;
  return {
    ...reply,
    text: `${redirect}\n\n${PRESCRIBER_CLOSING}`,
    actions: canConfirmPregnancy
      ? [{ type: 'confirmPregnancy' }]
      : createAskActions(PRESCRIBER_QUESTIONS),
  };
}
