/** Offered on the shipping form. Any other courier can be typed, and then has no tracking link. */
export const couriers = [
  { name: 'Thailand Post', thaiName: 'ไปรษณีย์ไทย', trackingPage: 'https://track.thailandpost.co.th/?trackNumber=' },
  { name: 'Flash Express', thaiName: 'แฟลช', trackingPage: 'https://www.flashexpress.co.th/fle/tracking?se=' },
  { name: 'KEX', thaiName: 'เคอรี่', trackingPage: 'https://th.kex-express.com/th/track/?track=' },
  { name: 'J&T Express', thaiName: 'เจแอนด์ที', trackingPage: 'https://www.jtexpress.co.th/service/track?billcode=' },
  { name: 'SPX Express', thaiName: 'เอสพีเอ็กซ์', trackingPage: 'https://spx.co.th/track?' },
] as const;

const shortName = (name: string) => name.toLowerCase().replace(/\s|express/g, '');

export function trackingUrlOf(courierName: string, trackingNo: string): string | null {
  const typed = shortName(courierName);
  const courier = couriers.find(({ name, thaiName }) => shortName(name) === typed || thaiName === typed);
  return courier ? courier.trackingPage + encodeURIComponent(trackingNo) : null;
}
