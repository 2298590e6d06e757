export { type PersonRow, peopleById, personColumns, personView } from './people';
export { accountsRoutes } from './routes';
export { addRating, createUser, grantAdmin, rememberAddress } from './users';
