export const transfers = {
  none: { en: 'No transfers are waiting', th: 'ไม่มีรายการโอนที่รอจับคู่' },
  noneText: {
    en: 'Import the bank’s statement, or enter a deposit by hand.',
    th: 'นำเข้ารายการเดินบัญชี หรือบันทึกยอดเงินเข้าด้วยตนเอง',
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
      en: 'Its order was cancelled before this could be matched.',
      th: 'คำสั่งซื้อถูกยกเลิกก่อนจับคู่รายการนี้',
    },
    wrong_amount: {
      en: 'It is not for its order’s exact total.',
      th: 'ยอดไม่ตรงกับคำสั่งซื้อ',
    },
    second: {
      en: 'Its order had already been paid.',
      th: 'คำสั่งซื้อชำระไปแล้วก่อนหน้านี้',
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
    th: 'เงิน {{amount}} จะพักไว้ให้ {{buyer}} และผู้ขายจะได้รับแจ้งให้จัดส่ง ย้อนกลับไม่ได้',
  },
  matchYes: { en: 'Yes, mark the order paid', th: 'ใช่ ยืนยันว่าชำระแล้ว' },
  matched: { en: 'Matched. The order is paid.', th: 'จับคู่แล้ว คำสั่งซื้อชำระเรียบร้อย' },
  wasKnown: {
    en: 'This transfer was already recorded, so nothing was added.',
    th: 'รายการโอนนี้มีในระบบแล้ว จึงไม่ได้บันทึกเพิ่ม',
  },
  source: {
    staff: { en: 'Entered by hand', th: 'บันทึกด้วยมือ' },
    feed: { en: 'Reported by the bank', th: 'ธนาคารแจ้งเข้ามา' },
    statement: { en: 'From a statement', th: 'จากรายการเดินบัญชี' },
    simulation: { en: 'Simulated', th: 'รายการจำลอง' },
  },
  onStatement: { en: 'Seen on a statement', th: 'พบในรายการเดินบัญชีแล้ว' },
  status: {
    matched: { en: 'Matched', th: 'จับคู่แล้ว' },
    returned: { en: 'Returned to the buyer', th: 'คืนให้ผู้ซื้อ' },
    booked: { en: 'Booked', th: 'ลงบัญชีแล้ว' },
    void: { en: 'Void', th: 'ยกเลิกแล้ว' },
  },
  clear: { en: 'Clear match', th: 'จับคู่ได้เลย' },
  onlyCandidate: { en: 'The only order that it can be for', th: 'คำสั่งซื้อเดียวที่ตรงกับยอดนี้' },
  meantFor: { en: 'The order that it was meant for', th: 'คำสั่งซื้อที่เป็นเจ้าของยอดนี้' },
  nameFits: { en: 'Sender’s name fits', th: 'ชื่อผู้โอนตรงกัน' },
  matchAll: { en: 'Match all {{total}} clear ones', th: 'จับคู่ทั้ง {{total}} รายการที่ชัดเจน' },
  matchAllQuestion: { en: 'Match {{total}} transfers?', th: 'จับคู่ {{total}} รายการไหม' },
  matchAllConsequence: {
    en: 'Each has exactly one order that it can be for. {{amount}} goes into escrow, and the sellers are told to ship. This cannot be undone.',
    th: 'แต่ละรายการตรงกับคำสั่งซื้อเดียวเท่านั้น เงินรวม {{amount}} จะพักไว้ในระบบ และผู้ขายจะได้รับแจ้งให้จัดส่ง ย้อนกลับไม่ได้',
  },
  matchAllYes: { en: 'Yes, match them all', th: 'ใช่ จับคู่ทั้งหมด' },
  matchedAll: { en: 'Matched {{matched}} of {{total}}.', th: 'จับคู่แล้ว {{matched}} จาก {{total}} รายการ' },
  reorder: { en: 'Order again and match', th: 'สั่งซื้อใหม่และจับคู่' },
  reorderQuestion: { en: 'Order the item again?', th: 'สั่งซื้อสินค้านี้ให้ใหม่ไหม' },
  reorderConsequence: {
    en: '{{buyer}} gets a new order, paid with this {{amount}}, and the seller is told to ship. This cannot be undone.',
    th: '{{buyer}} จะได้คำสั่งซื้อใหม่ที่ชำระด้วยยอด {{amount}} นี้ และผู้ขายจะได้รับแจ้งให้จัดส่ง ย้อนกลับไม่ได้',
  },
  reorderYes: { en: 'Yes, make the new order', th: 'ใช่ สร้างคำสั่งซื้อใหม่' },

  claimed: { en: 'Says “I have paid”', th: 'แจ้งว่าโอนแล้ว' },
  claimedAt: { en: 'Said “I have paid” on {{time}}', th: 'แจ้งว่าโอนแล้วเมื่อ {{time}}' },
  slip: { en: 'The buyer’s slip', th: 'สลิปของผู้ซื้อ' },
  slipProvesNothing: {
    en: 'A slip can be forged. Use it only to find the transfer.',
    th: 'สลิปปลอมแปลงได้ ใช้เพื่อช่วยหายอดโอนเท่านั้น',
  },
  noSlip: { en: 'No slip was added.', th: 'ไม่ได้แนบสลิป' },
  likely: { en: 'Transfers that may be theirs', th: 'ยอดโอนที่อาจเป็นของผู้ซื้อรายนี้' },
  noLikely: {
    en: 'No transfer of this amount is waiting. Import the latest statement, or check the bank account.',
    th: 'ยังไม่มียอดโอนจำนวนนี้ กรุณานำเข้ารายการเดินบัญชีล่าสุด หรือตรวจบัญชีธนาคาร',
  },
  notFound: { en: 'No payment found', th: 'ไม่พบยอดโอน' },
  notFoundQuestion: { en: 'Is the money not in the account?', th: 'ไม่มียอดนี้ในบัญชีใช่ไหม' },
  notFoundConsequence: {
    en: '{{buyer}} is told that no payment was found, and the order leaves this queue.',
    th: '{{buyer}} จะได้รับแจ้งว่าไม่พบยอดโอน และคำสั่งซื้อจะออกจากคิวนี้',
  },
  notFoundYes: { en: 'Yes, tell the buyer', th: 'ใช่ แจ้งผู้ซื้อ' },
  buyerTold: { en: 'The buyer has been told.', th: 'แจ้งผู้ซื้อแล้ว' },

  alert: {
    amount_conflict: { en: 'Amounts conflict', th: 'ยอดเงินขัดกัน' },
    reference_conflict: { en: 'References conflict', th: 'รหัสขัดกัน' },
  },
  alertText: {
    amount_conflict: {
      en: 'This bank reference was reported again with {{amount}}, which was not recorded. Check in the bank account which amount is right.',
      th: 'เลขอ้างอิงธนาคารนี้ถูกแจ้งซ้ำด้วยยอด {{amount}} ซึ่งไม่ได้บันทึก กรุณาตรวจในบัญชีธนาคารว่ายอดใดถูกต้อง',
    },
    reference_conflict: {
      en: 'The bank’s record of this transfer names another order than the one that staff chose. Check both orders.',
      th: 'ข้อมูลจากธนาคารระบุคำสั่งซื้อไม่ตรงกับที่เจ้าหน้าที่เลือก กรุณาตรวจทั้งสองคำสั่งซื้อ',
    },
  },
  dismiss: { en: 'Checked: dismiss', th: 'ตรวจแล้ว ปิดการเตือน' },
  dismissed: { en: 'Alert dismissed.', th: 'ปิดการเตือนแล้ว' },

  mustReturn: { en: 'It has to be returned.', th: 'ต้องคืนเงินให้ผู้โอน' },
  reorderOrReturn: {
    en: 'The buyer paid in time, so order the item again, or return it.',
    th: 'ผู้ซื้อโอนทันเวลา จึงสั่งซื้อให้ใหม่ได้ หรือจะคืนเงินก็ได้',
  },
  awaitsStatement: {
    en: 'A return waits until a statement shows this deposit.',
    th: 'จะคืนเงินได้เมื่อพบยอดนี้ในรายการเดินบัญชีแล้ว',
  },
  return: { en: 'Return it', th: 'คืนเงิน' },
  returnQuestion: { en: 'Return this transfer?', th: 'คืนยอดโอนนี้ไหม' },
  returnConsequence: {
    en: '{{amount}} becomes owed to the buyer, and joins To pay. This cannot be undone.',
    th: 'เงิน {{amount}} จะเป็นยอดค้างคืนผู้ซื้อ และไปอยู่ในแท็บเงินออก ย้อนกลับไม่ได้',
  },
  returnYes: { en: 'Yes, return it', th: 'ใช่ คืนเงิน' },
  returned: { en: 'The return is now under To pay.', th: 'รายการคืนเงินอยู่ในแท็บเงินออกแล้ว' },

  otherwise: { en: 'Something else', th: 'ตัวเลือกอื่น' },
  link: { en: 'Link to an order', th: 'ระบุคำสั่งซื้อของผู้โอน' },
  linkThis: { en: 'This buyer sent it', th: 'ผู้ซื้อรายนี้เป็นผู้โอน' },
  linkConsequence: {
    en: 'The transfer is flagged for return to that order’s buyer, who is told.',
    th: 'ยอดโอนจะถูกทำเครื่องหมายให้คืนแก่ผู้ซื้อของคำสั่งซื้อนั้น และผู้ซื้อจะได้รับแจ้ง',
  },
  evidence: { en: 'Evidence', th: 'หลักฐาน' },
  evidenceHint: {
    en: 'How you know who sent it. It goes in the audit log.',
    th: 'ทราบได้อย่างไรว่าใครโอน จะเก็บไว้ในประวัติงาน',
  },
  linkYes: { en: 'Link the transfer', th: 'ยืนยันผู้โอน' },
  unlink: { en: 'Undo the link', th: 'ยกเลิกการระบุผู้โอน' },
  unlinkConsequence: {
    en: 'The transfer no longer counts as that buyer’s, and is unmatched again.',
    th: 'ยอดโอนจะไม่ถือเป็นของผู้ซื้อรายนั้น และกลับไปรอจับคู่',
  },
  unbook: { en: 'Undo the booking', th: 'ยกเลิกการลงบัญชี' },
  unbookConsequence: {
    en: 'The {{amount}} stops counting as the operator’s own, and waits to be matched again.',
    th: 'ยอด {{amount}} จะไม่นับเป็นเงินของแพลตฟอร์ม และกลับไปรอจับคู่',
  },
  unbookYes: { en: 'Yes, undo it', th: 'ใช่ ยกเลิกการลงบัญชี' },
  awaitsFirst: {
    en: 'It can go back once a statement shows the order’s first payment too.',
    th: 'จะคืนได้เมื่อพบยอดชำระครั้งแรกในรายการเดินบัญชีด้วย',
  },
  unlinkYes: { en: 'Yes, undo the link', th: 'ใช่ ยกเลิกการระบุ' },
  void: { en: 'Void this entry', th: 'ยกเลิกรายการนี้' },
  voidConsequence: {
    en: 'For an entry that was mistyped. {{amount}} is taken off the books. This cannot be undone.',
    th: 'ใช้กับรายการที่บันทึกผิด ยอด {{amount}} จะถูกตัดออกจากบัญชี ย้อนกลับไม่ได้',
  },
  voidMatchedConsequence: {
    en: 'This entry has paid an order, which stays paid. The {{amount}} comes out of the operator’s own balance. This cannot be undone.',
    th: 'รายการนี้ใช้ชำระคำสั่งซื้อไปแล้ว และคำสั่งซื้อจะยังถือว่าชำระแล้ว ยอด {{amount}} จะหักจากเงินของแพลตฟอร์ม ย้อนกลับไม่ได้',
  },
  voidYes: { en: 'Yes, void it', th: 'ใช่ ยกเลิกรายการ' },
  voided: { en: 'The entry is void.', th: 'ยกเลิกรายการแล้ว' },
  bookConsequence: {
    en: '{{amount}} becomes the operator’s own money, and can no longer pay an order. Make sure that no buyer sent it.',
    th: 'เงิน {{amount}} จะเป็นของแพลตฟอร์ม และใช้ชำระคำสั่งซื้อไม่ได้อีก โปรดแน่ใจว่าไม่ใช่เงินของผู้ซื้อ',
  },

  possibleDuplicate: { en: 'Possible duplicate', th: 'อาจซ้ำ' },
  twinText: {
    en: 'A hand entry and a statement’s line share this day and amount. Settle whether they are one deposit.',
    th: 'รายการที่บันทึกด้วยมือกับรายการเดินบัญชีมีวันและยอดเดียวกัน กรุณาระบุว่าเป็นยอดเดียวกันหรือไม่',
  },
  same: { en: 'The same deposit', th: 'เป็นยอดเดียวกัน' },
  sameQuestion: { en: 'Are these one deposit?', th: 'สองรายการนี้เป็นยอดเดียวกันใช่ไหม' },
  sameConsequence: { en: 'The money is then counted once. This cannot be undone.', th: 'เงินจะถูกนับครั้งเดียว ย้อนกลับไม่ได้' },
  sameYes: { en: 'Yes, count it once', th: 'ใช่ นับครั้งเดียว' },
  separate: { en: 'Separate deposits', th: 'เป็นคนละยอด' },
  separateQuestion: { en: 'Did the money arrive twice?', th: 'เงินเข้าสองครั้งจริงใช่ไหม' },
  separateConsequence: {
    en: 'Both can then be used. Check first that the bank account shows both.',
    th: 'ทั้งสองรายการจะใช้ได้ กรุณาตรวจก่อนว่าบัญชีธนาคารมีทั้งสองยอด',
  },
  separateYes: { en: 'Yes, keep both', th: 'ใช่ เก็บทั้งสองรายการ' },
  settled: { en: 'Counted as one deposit.', th: 'นับเป็นยอดเดียวแล้ว' },
} as const;
