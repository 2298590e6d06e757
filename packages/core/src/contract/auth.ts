import { type InferType, object, string } from 'yup';
import { limits } from '../limits';
import { problem, sizedText } from '../validation/fields';
import { done, is, route } from './route';

const username = sizedText(limits.username, (typed) => typed.trim().toLowerCase())
  .matches(/^[a-z0-9._-]*$/, problem('username'))
  .required();
// Keyboards encode the same accented or Thai password differently.
const unify = (typed: string) => typed.normalize('NFKC');

export const currentPassword = sizedText({ ...limits.password, min: 1 }, unify).required();

export const signUpRequest = object({ username, password: sizedText(limits.password, unify).required() });
export const signInRequest = object({
  username,
  password: currentPassword,
});
export type Credentials = InferType<typeof signUpRequest>;

const refreshRequest = object({ refreshToken: string().max(200).required() });

const tokensView = is.record({ accessToken: is.text, expiresInMs: is.integer, refreshToken: is.text });
export type Tokens = InferType<typeof tokensView>;

export const authContract = {
  signUp: route('POST /auth/sign-up', 'Create an account', signUpRequest, tokensView),
  signIn: route('POST /auth/sign-in', 'Sign in', signInRequest, tokensView),
  refresh: route('POST /auth/refresh', 'Trade a refresh token for new tokens', refreshRequest, tokensView),
  signOut: route('POST /auth/sign-out', 'End the session and its sockets', refreshRequest, done),
};
