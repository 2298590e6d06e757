export const staff = {
  title: { en: 'Staff queue', th: 'คิวงานเจ้าหน้าที่' },
  payments: { en: 'Payments', th: 'เงินเข้า' },
  none: { en: 'No transfers are waiting', th: 'ไม่มีรายการโอนที่รอจับคู่' },
  noneText: {
    en: 'Enter each deposit that reaches the platform’s bank account.',
    th: 'บันทึกทุกยอดเงินที่เข้าบัญชีของแพลตฟอร์มได้ที่นี่',
  },
  backToQueue: { en: 'All transfers', th: 'รายการโอนทั้งหมด' },
  enter: { en: 'Enter a transfer', th: 'บันทึกรายการโอน' },
  amount: { en: 'Amount', th: 'จำนวนเงิน' },
  amountHint: {
    en: 'From the bank account itself, never from a buyer’s slip.',
    th: 'ดูจากบัญชีธนาคารเท่านั้น ห้ามใช้สลิปของผู้ซื้อ',
  },
  receivedAt: { en: 'Received', th: 'เวลาที่เงินเข้า' },
  receivedAtHint: {
    en: 'Day/month/year and Bangkok time, as the bank shows it.',
    th: 'วัน/เดือน/ปี และเวลาไทย ตามที่ธนาคารแสดง',
  },
  rawRef: { en: 'Bank’s reference', th: 'เลขอ้างอิงธนาคาร' },
  payRefField: { en: 'Order reference (optional)', th: 'รหัสคำสั่งซื้อ (ถ้ามี)' },
  payRefHint: {
    en: 'With this and the exact amount, the order is paid at once.',
    th: 'หากมีรหัสและยอดตรงกัน ระบบจะจับคู่ให้ทันที',
  },
  sender: { en: 'Sender', th: 'ผู้โอน' },
  senderField: { en: 'Sender (optional)', th: 'ผู้โอน (ถ้ามี)' },
  record: { en: 'Record transfer', th: 'บันทึกรายการ' },
  flag: {
    late: { en: 'Late: return', th: 'โอนช้า ต้องคืน' },
    wrong_amount: { en: 'Wrong amount: return', th: 'ยอดไม่ตรง ต้องคืน' },
    second: { en: 'Paid twice: return', th: 'โอนซ้ำ ต้องคืน' },
  },
  flagText: {
    late: {
      en: 'Its order was cancelled before this could be matched. It has to be returned.',
      th: 'คำสั่งซื้อถูกยกเลิกก่อนจับคู่รายการนี้ ต้องคืนเงินให้ผู้โอน',
    },
    wrong_amount: {
      en: 'It is not for its order’s exact total. It has to be returned.',
      th: 'ยอดไม่ตรงกับคำสั่งซื้อ ต้องคืนเงินให้ผู้โอน',
    },
    second: {
      en: 'Its order had already been paid. It has to be returned.',
      th: 'คำสั่งซื้อชำระไปแล้วก่อนหน้านี้ ต้องคืนเงินให้ผู้โอน',
    },
  },
  candidates: { en: 'Orders awaiting this amount', th: 'คำสั่งซื้อที่รอยอดนี้' },
  noCandidates: {
    en: 'No order is awaiting exactly this amount, so it stays unmatched.',
    th: 'ไม่มีคำสั่งซื้อที่รอยอดนี้พอดี รายการจึงยังไม่ถูกจับคู่',
  },
  rivals: { en: 'Other orders that it may have been meant for', th: 'คำสั่งซื้ออื่นที่อาจเป็นเจ้าของยอดนี้' },
  ambiguous: {
    en: 'Several orders share this total, and an expired QR can still be paid. Check the sender and the time first.',
    th: 'มีหลายคำสั่งซื้อที่ยอดเท่ากัน และ QR ที่หมดอายุก็ยังโอนได้ กรุณาตรวจชื่อผู้โอนและเวลาก่อน',
  },
  placedAfter: { en: 'This order was placed after the money arrived.', th: 'คำสั่งซื้อนี้สร้างขึ้นหลังจากเงินเข้า' },
  orderedAt: { en: 'Ordered', th: 'สั่งซื้อเมื่อ' },
  match: { en: 'Match', th: 'จับคู่' },
  matchQuestion: { en: 'Match this transfer?', th: 'จับคู่รายการโอนนี้ไหม' },
  matchConsequence: {
    en: '{{amount}} goes into escrow for {{buyer}}, and the seller is told to ship. This cannot be undone.',
    th: 'เงิน {{amount}} จะถูกถือไว้ในนามของ {{buyer}} และผู้ขายจะได้รับแจ้งให้จัดส่ง ย้อนกลับไม่ได้',
  },
  matchYes: { en: 'Yes, mark the order paid', th: 'ใช่ ยืนยันว่าชำระแล้ว' },
  matched: { en: 'Matched. The order is paid.', th: 'จับคู่แล้ว คำสั่งซื้อชำระเรียบร้อย' },
} as const;
