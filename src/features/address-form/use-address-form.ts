import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  getMunicipality,
  hasStreet,
  type Home,
  isSamePlace,
  type Place,
  placeIn,
  postcodeSchema,
} from '@/shared/domain/address';

import { addressFormSchema, type AddressFormValues } from './schema';

export interface AddressForm extends UseFormReturn<AddressFormValues> {
  /** The place for the entered postcode, which must be valid by then. */
  placeFor: (municipalityId: string) => Place;
}

const BLANK: AddressFormValues = {
  postcode: '',
  municipalityId: '',
  streetQuery: '',
  street: null,
  houseNumber: '',
};

function valuesOf(home: Home): AddressFormValues {
  const { postcode, municipalityId } = home;
  if (!hasStreet(home)) return { ...BLANK, postcode, municipalityId };
  const { streetId: id, streetName: name, areaId, houseNumber } = home;
  return { postcode, municipalityId, streetQuery: name, street: { id, name, areaId }, houseNumber };
}

export function useAddressForm(current?: Home): AddressForm {
  const form = useForm({
    resolver: zodResolver(addressFormSchema),
    mode: 'onChange',
    defaultValues: current ? valuesOf(current) : BLANK,
  });

  function placeFor(municipalityId: string): Place {
    const postcode = postcodeSchema.parse(form.getValues('postcode'));
    const place = placeIn(getMunicipality(municipalityId), postcode);
    // A household that corrected its association keeps that for as long as it stays.
    return current && isSamePlace(current, place)
      ? { ...place, associationId: current.associationId }
      : place;
  }

  return { ...form, placeFor };
}
