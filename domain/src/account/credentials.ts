import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email('Enter an email address, such as name@example.com.'));

export const signInCodeSchema = z.string().trim().max(32);
