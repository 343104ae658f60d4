export interface PhoneLine {
  name: string;
  number: string;
}

export interface EmergencyContacts {
  /** Null when the region is unknown or unlisted. */
  emergencyNumber: string | null;
  crisisLine: PhoneLine | null;
  poisonLine: PhoneLine | null;
}

const SAMARITANS: PhoneLine = { name: 'Samaritans', number: '116 123' };
const NO_CONTACTS: EmergencyContacts = {
  emergencyNumber: null,
  crisisLine: null,
  poisonLine: null,
};

const CONTACTS_BY_REGION: Record<string, EmergencyContacts> = {
  US: {
    emergencyNumber: '911',
    crisisLine: { name: 'the Suicide & Crisis Lifeline', number: '988' },
    poisonLine: { name: 'Poison Help', number: '1-800-222-1222' },
  },
  CA: {
    emergencyNumber: '911',
    crisisLine: { name: 'the Suicide Crisis Helpline', number: '988' },
    poisonLine: null,
  },
  GB: {
    emergencyNumber: '999',
    crisisLine: SAMARITANS,
    poisonLine: { name: 'NHS 111', number: '111' },
  },
  IE: { emergencyNumber: '112', crisisLine: SAMARITANS, poisonLine: null },
  AU: {
    emergencyNumber: '000',
    crisisLine: { name: 'Lifeline', number: '13 11 14' },
    poisonLine: { name: 'the Poisons Information Centre', number: '13 11 26' },
  },
  NZ: {
    emergencyNumber: '111',
    crisisLine: null,
    poisonLine: { name: 'the National Poisons Centre', number: '0800 764 766' },
  },
};

/** The EU, the EEA and Switzerland. */
const REGIONS_USING_112 =
  'AT BE BG CH CY CZ DE DK EE ES FI FR GR HR HU IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(
    ' ',
  );

/** `region` is an ISO 3166-1 alpha-2 code. */
export function getEmergencyContacts(region: string | null): EmergencyContacts {
  if (region === null) return NO_CONTACTS;
  if (REGIONS_USING_112.includes(region)) return { ...NO_CONTACTS, emergencyNumber: '112' };
  return CONTACTS_BY_REGION[region] ?? NO_CONTACTS;
}

/** Returns the object of "call ...": the region's number, or a description when it is unknown. */
export function describeEmergencyNumber(region: string | null): string {
  return getEmergencyContacts(region).emergencyNumber ?? 'your local emergency number';
}
