import { anyone } from '../access';

// The library returns 20 rows unless told otherwise, and some postcodes span more areas than that.
const MOST_AREAS = 100;

export const addressesRoutes = {
  areas: anyone.addresses.areas.handler(async ({ input: { postcode } }) => {
    // Loaded on first use: the data set is large.
    const { searchAddressByPostalCode } = await import('thai-address-universal');
    const rows = await searchAddressByPostalCode(postcode, MOST_AREAS);
    const items = rows.map((row) => ({
      subdistrict: row.sub_district,
      district: row.district,
      province: row.province,
    }));
    return { items, nextCursor: null };
  }),
};
