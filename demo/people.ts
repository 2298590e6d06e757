import type { ShipAddress } from '@tackle/core';
import type { Colourway } from './art/materials';
import type { Fish, Sky } from './art/profiles';

export interface Profile {
  username: string;
  displayName: string;
  bio?: string;
  avatar?: [Fish, Colourway];
  banner?: Sky;
}

interface Shop extends Profile {
  courier: string;
  /** Each # stands for a digit. */
  trackingPattern: string;
}

const flash = { courier: 'Flash Express', trackingPattern: 'TH##########A' };
const post = { courier: 'Thailand Post', trackingPattern: 'EF#########TH' };
const kex = { courier: 'KEX', trackingPattern: 'KEX##########' };

export const shops = {
  seller: {
    username: 'seller',
    displayName: 'บางปะกงแทคเกิล',
    bio: 'รอกและคันมือสองคัดสภาพ ใช้เองทุกตัว บอกตำหนิตามจริง\nส่งจากฉะเชิงเทรา จันทร์ถึงเสาร์',
    avatar: ['barramundi', 'lagoon'],
    banner: 'dawn',
    ...flash,
  },
  frogHouse: {
    username: 'froghouse',
    displayName: 'บ้านกบยาง สุพรรณ',
    bio: 'กบยางและเหยื่อผิวน้ำสำหรับสายช่อนชะโด เทสต์น้ำทุกตัวก่อนส่ง',
    avatar: ['snakehead', 'firetiger'],
    banner: 'mist',
    ...flash,
  },
  andaman: {
    username: 'andamanjigging',
    displayName: 'Andaman Jigging',
    bio: 'อุปกรณ์จิ๊กกิ้งและป๊อปปิ้งจากภูเก็ต ล้างน้ำจืดทุกทริป\nSaltwater gear from Phuket. English is fine.',
    avatar: ['barb', 'sardine'],
    banner: 'noon',
    ...kex,
  },
  reelClinic: {
    username: 'reelclinic',
    displayName: 'คลินิกรอก ลาดพร้าว',
    bio: 'ช่างซ่อมรอกกว่า 15 ปี รอกทุกตัวล้างและลงจาระบีใหม่ก่อนขาย',
    avatar: ['barramundi', 'blackGold'],
    banner: 'dusk',
    ...kex,
  },
  oldTackle: {
    username: 'oldtackle',
    displayName: 'กรุรอกเก่า',
    bio: 'แบ่งปันของสะสม รอกสวีเดน คันอเมริกา เหยื่อญี่ปุ่น ของแท้ทุกชิ้น',
    avatar: ['barb', 'crimson'],
    banner: 'dawn',
    ...post,
  },
  riverside: {
    username: 'rimnam',
    displayName: 'ริมน้ำฟิชชิ่ง อยุธยา',
    bio: 'ร้านอุปกรณ์ตกปลาครบวงจร หน้าดิน ชิงหลิว สปิ๋ว สั่งก่อนบ่ายสองส่งวันเดียวกัน',
    avatar: ['barb', 'sunset'],
    banner: 'noon',
    ...flash,
  },
  streamside: {
    username: 'ulchiangmai',
    displayName: 'UL สายลำธาร',
    bio: 'อัลตร้าไลท์และเหยื่อจิ๋วจากเชียงใหม่ ตกแล้วปล่อย',
    avatar: ['snakehead', 'forest'],
    banner: 'mist',
    ...post,
  },
} satisfies Record<string, Shop>;
export type ShopName = keyof typeof shops;

const customers = {
  buyer: {
    username: 'buyer',
    displayName: 'ต้น สายชะโด',
    bio: 'วันธรรมดาทำงาน เสาร์อาทิตย์อยู่เขื่อน',
    avatar: ['snakehead', 'sardine'],
  },
  weekender: { username: 'weekender', displayName: 'นักตกวันหยุด', avatar: ['barb', 'lemon'] },
  pondRegular: { username: 'kapongbor', displayName: 'เจ้าถิ่นบ่อกะพง', avatar: ['barramundi', 'candy'] },
  beginner: { username: 'muemai', displayName: 'มือใหม่หัดเหวี่ยง' },
} satisfies Record<string, Profile>;

const admin: Profile = { username: 'admin', displayName: 'ทีมงานแทคเกิล' };

const everyone = { ...shops, ...customers, admin };
export type PersonName = keyof typeof everyone;
export const people: Record<PersonName, Profile> = everyone;

export const addresses = {
  buyer: {
    name: 'คุณต้น',
    phone: '0800000101',
    line1: '99/12 หมู่บ้านริมบึง ซอย 4',
    subdistrict: 'ลาดยาว',
    district: 'จตุจักร',
    province: 'กรุงเทพมหานคร',
    postcode: '10900',
  },
  seller: {
    name: 'ร้านบางปะกงแทคเกิล',
    phone: '0800000102',
    line1: '45 หมู่ 3',
    subdistrict: 'ท่าสะอ้าน',
    district: 'บางปะกง',
    province: 'ฉะเชิงเทรา',
    postcode: '24130',
  },
  weekender: {
    name: 'คุณเอก',
    phone: '0800000103',
    line1: '208/7 ซอยร่มไทร',
    subdistrict: 'ในเมือง',
    district: 'เมืองขอนแก่น',
    province: 'ขอนแก่น',
    postcode: '40000',
  },
  pondRegular: {
    name: 'คุณบอย',
    phone: '0800000104',
    line1: '17/3 หมู่ 9',
    subdistrict: 'บางพลีใหญ่',
    district: 'บางพลี',
    province: 'สมุทรปราการ',
    postcode: '10540',
  },
  beginner: {
    name: 'คุณฝน',
    phone: '0800000105',
    line1: '52 หมู่ 1',
    subdistrict: 'ท่ามะขาม',
    district: 'เมืองกาญจนบุรี',
    province: 'กาญจนบุรี',
    postcode: '71000',
  },
} satisfies Partial<Record<PersonName, ShipAddress>>;
export type BuyerName = keyof typeof addresses;
