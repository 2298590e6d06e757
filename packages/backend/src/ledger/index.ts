export { type Entry, findOrderId, listEntries, postEntries, readBooks, reversalOf } from './entries';
export { lockBank } from './lock';
export { confirmRecords, groupBy, pairLines, windowAround } from './pairing';
