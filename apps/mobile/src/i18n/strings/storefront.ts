export const storefront = {
  title: { en: 'Storefront', th: 'หน้าร้าน' },
  verified: { en: 'Identity verified', th: 'ยืนยันตัวตนแล้ว' },
  since: { en: 'Member since {{date}}', th: 'เป็นสมาชิกตั้งแต่ {{date}}' },
  tab: {
    listings: { en: 'On sale', th: 'สินค้า' },
    reviews: { en: 'Reviews', th: 'รีวิว' },
  },
  noListings: { en: 'Nothing on sale right now', th: 'ตอนนี้ยังไม่มีสินค้าวางขาย' },
  noListingsText: { en: 'Come back later to see new gear.', th: 'แวะกลับมาดูของใหม่ได้เสมอ' },
  noReviews: { en: 'No reviews yet', th: 'ยังไม่มีรีวิว' },
  noReviewsText: { en: 'Only buyers who completed an order can write one.', th: 'เฉพาะผู้ที่ซื้อสำเร็จแล้วเท่านั้นที่เขียนรีวิวได้' },
  reviewCount_one: { en: '{{count}} review', th: '{{count}} รีวิว' },
  reviewCount_other: { en: '{{count}} reviews', th: '{{count}} รีวิว' },
  stars_one: { en: '{{count}} star', th: '{{count}} ดาว' },
  stars_other: { en: '{{count}} stars', th: '{{count}} ดาว' },
} as const;
