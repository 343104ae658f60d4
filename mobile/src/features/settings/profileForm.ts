import {
  convertHeightToText,
  convertWeightToText,
  type LocalDate,
  type Profile,
  type QuantityText,
} from '@evenweek/domain';

import { getErrors, type FormResult } from '@/features/forms/formResult';
import {
  parseBody,
  parsePerson,
  type BodyValues,
  type PersonValues,
} from '@/features/profile/profileForms';

type ProfileValues = PersonValues & BodyValues;

export function convertProfileToValues(profile: Profile): ProfileValues {
  const { sex, cycleTracking, lengthUnit, weightUnit } = profile;
  return {
    sex,
    cycleTracking,
    lengthUnit,
    weightUnit,
    birthYear: String(profile.birthYear),
    height: convertHeightToText(profile.heightCm, lengthUnit),
    goalWeight: convertWeightToText(profile.goalWeightKg, weightUnit),
  };
}

function isSameText(first: QuantityText, second: QuantityText): boolean {
  return first.major === second.major && first.minor === second.minor;
}

/** Returns `profile` with `values` applied. An untouched quantity keeps its unrounded value. */
export function parseProfile(
  values: ProfileValues,
  profile: Profile,
  today: LocalDate,
): FormResult<ProfileValues, Profile> {
  const person = parsePerson(values, today);
  const body = parseBody(values);
  if (!person.isValid || !body.isValid)
    return { isValid: false, errors: { ...getErrors(person), ...getErrors(body) } };
  const storedValues = convertProfileToValues(profile);
  return {
    isValid: true,
    value: {
      ...profile,
      ...person.value,
      heightCm: isSameText(values.height, storedValues.height)
        ? profile.heightCm
        : body.value.heightCm,
      goalWeightKg: isSameText(values.goalWeight, storedValues.goalWeight)
        ? profile.goalWeightKg
        : body.value.goalWeightKg,
    },
  };
}
