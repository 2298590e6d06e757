import { type InferType, object } from 'yup';
import { limits } from '../limits';
import { line, phone, postcode } from '../validation/fields';
import { is, pageOf, route } from './route';

export const shipAddress = object({
  name: line(limits.recipientName).required(),
  phone: phone().required(),
  line1: line(limits.addressLine).required(),
  line2: line({ ...limits.addressLine, min: 0 }).nullable(),
  subdistrict: line(limits.addressArea).nullable(),
  district: line(limits.addressArea).nullable(),
  province: line(limits.addressArea).nullable(),
  postcode: postcode().required(),
});
export type ShipAddress = InferType<typeof shipAddress>;

const areaView = is.record({ subdistrict: is.text, district: is.text, province: is.text });
export type Area = InferType<typeof areaView>;

export const addressesContract = {
  areas: route(
    'GET /areas',
    'Suggest areas for a postcode',
    object({ postcode: postcode().required() }),
    pageOf(areaView),
  ),
};
