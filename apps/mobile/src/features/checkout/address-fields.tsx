import { type Area, compactCode, type Me } from '@tackle/core';
import { useQuery } from '@tanstack/react-query';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { reads } from '@/data/reads';
import { useText } from '@/i18n';
import { Chip, ChipRow } from '@/ui/choices';
import { FieldFrame, TextField } from '@/ui/form/fields';
import { Column, Row } from '@/ui/layout';

export const addressValuesOf = ({ lastAddress, phone }: Me) => ({
  name: lastAddress?.name ?? '',
  phone: lastAddress?.phone ?? phone ?? '',
  line1: lastAddress?.line1 ?? '',
  line2: lastAddress?.line2 ?? '',
  postcode: lastAddress?.postcode ?? '',
  subdistrict: lastAddress?.subdistrict ?? '',
  district: lastAddress?.district ?? '',
  province: lastAddress?.province ?? '',
});

type AddressForm = Pick<
  UseFormReturn<ReturnType<typeof addressValuesOf>, unknown, unknown>,
  'control' | 'getValues' | 'setValue'
>;

const areaParts = ['subdistrict', 'district', 'province'] as const;

/** Postcodes span districts and the data lags changes, so areas are offered and never enforced. */
function AreaSuggestions({ form }: { form: AddressForm }) {
  const { t } = useText();
  const typed = useWatch({ control: form.control });
  const postcode = compactCode(typed.postcode ?? '');
  const areas = useQuery({ ...reads.areas(postcode), enabled: /^\d{5}$/.test(postcode) }).data?.items ?? [];
  if (areas.length === 0 || areas.some((area) => areaParts.every((part) => area[part] === typed[part]))) return null;

  const oneDistrict = new Set(areas.map((area) => area.district)).size === 1;
  const choose = (area: Area) => {
    for (const part of areaParts) form.setValue(part, area[part]);
  };
  return (
    <FieldFrame label={t('checkout.chooseArea')}>
      <ChipRow>
        {areas.map((area) => (
          <Chip
            key={Object.values(area).join()}
            label={oneDistrict ? area.subdistrict : `${area.subdistrict}, ${area.district}`}
            onPress={() => choose(area)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

export function AddressFields({ form }: { form: AddressForm }) {
  const { t } = useText();
  return (
    <>
      <TextField form={form} name="name" label={t('checkout.name')} autoComplete="name" />
      <TextField form={form} name="phone" label={t('account.phone')} autoComplete="tel" inputMode="tel" />
      <TextField form={form} name="line1" label={t('checkout.line1')} autoComplete="address-line1" />
      <TextField form={form} name="line2" label={t('checkout.line2')} autoComplete="address-line2" />
      <TextField
        form={form}
        name="postcode"
        label={t('checkout.postcode')}
        autoComplete="postal-code"
        inputMode="numeric"
      />
      <AreaSuggestions form={form} />
      <Row top gap={12}>
        <Column grow>
          <TextField form={form} name="subdistrict" label={t('checkout.subdistrict')} />
        </Column>
        <Column grow>
          <TextField form={form} name="district" label={t('checkout.district')} />
        </Column>
      </Row>
      <TextField form={form} name="province" label={t('checkout.province')} />
    </>
  );
}
