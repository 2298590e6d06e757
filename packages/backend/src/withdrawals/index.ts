export {
  explainWithdrawal,
  pairWithSentPayments,
  postingWindowOf,
  unconfirmedPayments,
  unexplainedWithdrawals,
} from './explaining';
export { enterWithdrawals, planWithdrawals } from './importing';
