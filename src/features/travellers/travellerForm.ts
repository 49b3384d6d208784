import type { TravellerDetail, TravellerInput } from '@/api/schema';

export type TravellerFormValues = Record<keyof TravellerInput, string>;

export function buildFormValues(traveller?: TravellerDetail): TravellerFormValues {
  return {
    firstName: traveller?.firstName ?? '',
    lastName: traveller?.lastName ?? '',
    birthDate: traveller?.birthDate ?? '',
    nationality: traveller?.nationality ?? '',
    passportNo: traveller?.passportNo ?? '',
    passportExpiry: traveller?.passportExpiry ?? '',
  };
}

export function buildTravellerInput(values: TravellerFormValues): TravellerInput {
  return { ...values, passportNo: values.passportNo || null, passportExpiry: values.passportExpiry || null };
}
