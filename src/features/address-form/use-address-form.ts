import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  getMunicipality,
  hasStreet,
  type Home,
  isSamePlace,
  municipalitiesWithPostcode,
  type Place,
  placeIn,
  postcodeSchema,
} from '@/shared/domain/address';

import { addressFormSchema, type AddressFormValues } from './schema';

export interface AddressForm extends UseFormReturn<AddressFormValues> {
  /** Another postcode proposes its own municipality, and drops a street picked for the former. */
  confirmPostcode: () => void;
  /** The place for the confirmed postcode. */
  placeFor: (municipalityId: string) => Place;
}

const BLANK: AddressFormValues = {
  postcode: '',
  confirmedPostcode: '',
  municipalityId: '',
  streetQuery: '',
  street: null,
  houseNumber: '',
};

function valuesOf(home: Home): AddressFormValues {
  const { postcode, municipalityId } = home;
  const town = { postcode, confirmedPostcode: postcode, municipalityId };
  if (!hasStreet(home)) return { ...BLANK, ...town };
  const { streetId: id, streetName: name, areaId, houseNumber } = home;
  return { ...town, streetQuery: name, street: { id, name, areaId }, houseNumber };
}

export function useAddressForm(current?: Home): AddressForm {
  const form = useForm({
    resolver: zodResolver(addressFormSchema),
    mode: 'onChange',
    defaultValues: current ? valuesOf(current) : BLANK,
  });

  function confirmPostcode(): void {
    const { postcode, ...answers } = form.getValues();
    const confirmedPostcode = postcodeSchema.parse(postcode);
    if (confirmedPostcode === answers.confirmedPostcode) return;
    const municipalityId = municipalitiesWithPostcode(confirmedPostcode)[0]?.id;
    form.reset({
      ...(answers.street ? BLANK : answers),
      postcode,
      confirmedPostcode,
      municipalityId,
    });
  }

  function placeFor(municipalityId: string): Place {
    const place = placeIn(getMunicipality(municipalityId), form.getValues('confirmedPostcode'));
    // A household that corrected its association keeps that for as long as it stays.
    return current && isSamePlace(current, place)
      ? { ...place, associationId: current.associationId }
      : place;
  }

  return { ...form, confirmPostcode, placeFor };
}
