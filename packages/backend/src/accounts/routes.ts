import { anyone, signedIn } from '../access';
import { transact } from '../backend';
import { getMe, getStorefront, updateProfile } from './profile';

export const accountsRoutes = {
  me: signedIn.accounts.me.handler(({ context: { backend, viewer } }) => getMe(backend, viewer.id)),
  update: signedIn.accounts.update.handler(({ context: { backend, viewer }, input }) =>
    transact(backend, (tx) => updateProfile(tx, viewer.id, input)),
  ),
  storefront: anyone.accounts.storefront.handler(({ context, input }) => getStorefront(context.backend, input.id)),
};
