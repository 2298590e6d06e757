export const claim = {
  havePaid: { en: 'I have paid', th: 'ฉันโอนแล้ว' },
  paidAgain: { en: 'I made another transfer too', th: 'ฉันโอนมาอีกยอดด้วย' },
  explanation: {
    en: 'Has the money left your account? Tell us, and our staff look for your transfer first.',
    th: 'หากเงินออกจากบัญชีของคุณแล้ว แจ้งเราได้เลย เจ้าหน้าที่จะตรวจยอดของคุณก่อน',
  },
  slipField: { en: 'Transfer slip (optional)', th: 'สลิปโอนเงิน (ไม่บังคับ)' },
  slipHint: { en: 'It helps us find the transfer. Only staff see it.', th: 'ช่วยให้หายอดโอนได้เร็วขึ้น เห็นเฉพาะเจ้าหน้าที่' },
  send: { en: 'Tell the staff', th: 'แจ้งเจ้าหน้าที่' },
  doNotPayAgain: { en: 'Do not pay again', th: 'ไม่ต้องโอนซ้ำ' },
  looking: {
    en: 'You told us that you paid {{total}}. Our staff are looking for the transfer.',
    th: 'คุณแจ้งว่าโอน {{total}} แล้ว เจ้าหน้าที่กำลังตรวจสอบยอด',
  },
  onceFound: { en: 'This screen updates when they find it.', th: 'หน้านี้จะอัปเดตเองเมื่อพบยอดโอน' },
  onceFoundLate: {
    en: 'The order has closed meanwhile, so they will order the item again for you, or return the money.',
    th: 'คำสั่งซื้อนี้ปิดไปแล้ว เมื่อพบยอดโอน เราจะสั่งซื้อให้ใหม่หรือคืนเงินให้คุณ',
  },
  next: {
    en: 'Do not pay again. The order is marked paid when we find your transfer.',
    th: 'ไม่ต้องโอนซ้ำ เมื่อพบยอดโอน คำสั่งซื้อจะเปลี่ยนเป็นชำระแล้ว',
  },
  nextLate: {
    en: 'Do not pay again. When we find your transfer, we order the item again for you, or return the money.',
    th: 'ไม่ต้องโอนซ้ำ เมื่อพบยอดโอน เราจะสั่งซื้อให้ใหม่หรือคืนเงินให้คุณ',
  },
  showQr: { en: 'I have not paid: show the QR', th: 'ยังไม่ได้โอน ขอดู QR' },
  notFound: {
    en: 'Our staff found no payment for this order. Check in your bank app whether the money left. If it did, do not pay again.',
    th: 'เจ้าหน้าที่ไม่พบยอดโอนของคำสั่งซื้อนี้ กรุณาตรวจในแอปธนาคารว่าเงินออกแล้วหรือไม่ หากออกแล้วไม่ต้องโอนซ้ำ',
  },
  arrived: {
    en: 'Your transfer reached us, but did not pay this order. See below what became of it.',
    th: 'เราได้รับยอดโอนของคุณแล้ว แต่ไม่ได้ใช้ชำระคำสั่งซื้อนี้ ดูรายละเอียดด้านล่าง',
  },
  nextStray: { en: 'Do not pay this order’s QR again.', th: 'อย่าชำระ QR ของคำสั่งซื้อนี้อีก' },
  strayTitle: { en: 'Transfers that did not pay this order', th: 'ยอดโอนที่ไม่ได้ใช้ชำระคำสั่งซื้อนี้' },
  flag: {
    late: { en: 'The order had closed before we could confirm it.', th: 'คำสั่งซื้อปิดไปก่อนที่เราจะยืนยันยอดนี้' },
    wrong_amount: { en: 'It was not the order’s exact total.', th: 'ยอดนี้ไม่ตรงกับยอดของคำสั่งซื้อ' },
    second: { en: 'The order had already been paid.', th: 'คำสั่งซื้อนี้ชำระไปแล้วก่อนหน้า' },
  },
  toBeReturned: {
    en: 'The money is safe with us, and is marked for return to you.',
    th: 'เงินยังอยู่กับเรา และรอดำเนินการคืนให้คุณ',
  },
  paidNewOrder: {
    en: 'You paid in time, so this paid a new order for you.',
    th: 'คุณโอนทันเวลา เราจึงใช้ยอดนี้ชำระคำสั่งซื้อใหม่ให้คุณ',
  },
  viewNewOrder: { en: 'View the new order', th: 'ดูคำสั่งซื้อใหม่' },
} as const;
